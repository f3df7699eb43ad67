import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Avatar from 'component/icon/Avatar';
import Row from 'component/row/Row';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { joinDetails } from 'utils/text';

/** A client with its unpaid value. */
export default function ClientRow({ client, projectCount, unpaidCents }) {
  const navigation = useNavigation();
  const { formatCount, formatMoney, formatRate } = useFormatter();

  return (
    <Row
      leading={<Avatar name={client.name} />}
      title={client.name}
      maxTitleLines={2}
      subtitle={joinDetails(
        projectCount === 0 ? 'No projects' : formatCount(projectCount, 'project'),
        client.rate === null ? 'default rate' : formatRate(client.rate),
      )}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="strong" color={unpaidCents > 0 ? 'danger' : 'secondary'} isTabular>
            {formatMoney(unpaidCents)}
          </AppText>
          <AppText variant="caption" color="secondary">
            unpaid
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate(ROUTES.clientDetail, { clientId: client.id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
});
