import { useNavigation } from '@react-navigation/native';

import Section from 'component/layout/Section';
import ActivityRow from 'component/row/ActivityRow';
import RowGroup from 'component/row/RowGroup';
import { ROUTES } from 'constants/routes';

/** A few activities, and a link to the list of all that match `filter`. */
export default function RecentWork({ activities, filter, getTitle }) {
  const navigation = useNavigation();
  const openList = () => navigation.navigate(ROUTES.activityList, { filter });

  return (
    <Section title="Recent work" action={{ label: 'View all', onPress: openList }}>
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            title={getTitle(activity)}
            onPress={() => navigation.navigate(ROUTES.activityEdit, { activityId: activity.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
