import { StyleSheet } from 'react-native';

import Card from 'component/card/Card';
import ScopeNote from 'component/card/ScopeNote';
import ActivityRow from 'component/row/ActivityRow';
import ExpandableText from 'component/text/ExpandableText';
import { getAssignmentNames } from 'domain/assignment';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

/** An activity with what it takes to classify it: its note and its project's agreed scope. */
export default function ActivitySummary({ activity }) {
  const { clientName, projectName } = getAssignmentNames(useData(), activity);
  return (
    <Card>
      <ActivityRow
        role="group"
        activity={activity}
        title={joinDetails(clientName, projectName)}
        style={styles.row}
      />
      {activity.note !== '' && <ExpandableText key={activity.id} text={activity.note} />}
      <ScopeNote projectId={activity.projectId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
