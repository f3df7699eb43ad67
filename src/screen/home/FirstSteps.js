import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import LinkButton from 'component/button/LinkButton';
import EmptyState from 'component/layout/EmptyState';
import { ROUTES } from 'constants/routes';
import { SPACING } from 'constants/tokens';

/** Home's empty state: start afresh, or bring existing work along. */
export default function FirstSteps() {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="time-outline"
      title="No work recorded yet"
      message="Record the calls, revisions and quick favors, and see what they cost you."
    >
      <ButtonRow>
        <Button label="Add client" variant="tonal" onPress={() => navigate(ROUTES.clientEdit)} />
        <Button label="Add work" variant="tonal" onPress={() => navigate(ROUTES.activityEdit)} />
      </ButtonRow>
      <View style={styles.links}>
        <LinkButton label="Import from another tracker" onPress={() => navigate(ROUTES.import)} />
        <LinkButton label="Restore a backup" onPress={() => navigate(ROUTES.backup)} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
});
