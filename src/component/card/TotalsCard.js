import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from 'constants/routes';
import { SPACING } from 'constants/tokens';
import { WORK_CLASSES } from 'constants/workClasses';
import { listSummedClasses } from 'domain/totals';

import Card from './Card';
import ClassBar from './ClassBar';
import ClassTotalRow from './ClassTotalRow';
import Headline from './Headline';

/**
 * The unpaid value in `totals`, with a row for each class that has work. A row opens its
 * activities, so `filter` must be the ActivityFilter that gave the totals.
 */
export default function TotalsCard({ totals, filter, accessory, children }) {
  const navigation = useNavigation();
  const usedClasses = WORK_CLASSES.filter(({ key }) => totals[key].count > 0);

  function openActivities({ key }) {
    const workClasses = listSummedClasses(key);
    navigation.navigate(ROUTES.activityList, { filter: { ...filter, workClasses } });
  }

  return (
    <Card style={styles.card}>
      <Headline label="Unpaid work" valueCents={totals.unpaid.valueCents}>
        {accessory}
      </Headline>
      <ClassBar totals={totals} />
      <View style={styles.rows}>
        {usedClasses.map((workClass) => (
          <ClassTotalRow
            key={workClass.key}
            workClass={workClass}
            sum={totals[workClass.key]}
            onPress={() => openActivities(workClass)}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  rows: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
});
