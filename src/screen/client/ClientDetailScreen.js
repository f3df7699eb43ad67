import { useMemo } from 'react';

import Button from 'component/button/Button';
import Card from 'component/card/Card';
import RecentWork from 'component/card/RecentWork';
import EmptyState from 'component/layout/EmptyState';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import ExpandableText from 'component/text/ExpandableText';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { buildClientFigures } from 'domain/clientFigures';
import useData from 'hooks/useData';
import { findById } from 'utils/collections';

import ArchivedBanner from './ArchivedBanner';
import ClientTotals from './ClientTotals';
import ProjectList from './ProjectList';

/** One client's totals, projects and recent work. */
export default function ClientDetailScreen({ navigation, route }) {
  const { clientId } = route.params;
  const data = useData();
  const { formatRate } = useFormatter();
  const figures = useMemo(() => buildClientFigures(data, clientId), [data, clientId]);
  const client = findById(data.clients, clientId);
  // The client was deleted from the screen above, which is about to close this one too.
  if (!client) return null;

  const hasWork = figures.recentActivities.length > 0;
  const editClient = () => navigation.navigate(ROUTES.clientEdit, { clientId });
  const addWork = () => navigation.navigate(ROUTES.activityEdit, { clientId });
  const addWorkButton = !client.archived && (
    <Button label="Add work" icon="add" onPress={addWork} />
  );

  return (
    <Screen
      title={client.name}
      subtitle={client.rate === null ? 'Default rate' : formatRate(client.rate)}
      action={{ icon: 'create-outline', label: 'Edit', onPress: editClient }}
    >
      {client.archived && <ArchivedBanner client={client} />}
      {hasWork ? (
        <ClientTotals clientId={clientId} allTimeFigures={figures} />
      ) : (
        <EmptyState
          icon="time-outline"
          title="No work for this client yet"
          message="Its totals by class appear here with the first entry."
        >
          {addWorkButton}
        </EmptyState>
      )}
      <ProjectList clientId={clientId} rows={figures.projectRows} />
      {hasWork && (
        <>
          <RecentWork
            activities={figures.recentActivities}
            filter={{ clientId }}
            getTitle={(activity) =>
              findById(data.projects, activity.projectId)?.name ?? client.name
            }
          />
          {addWorkButton}
        </>
      )}
      {client.note !== '' && (
        <Section title="Private note">
          <Card>
            <ExpandableText text={client.note} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
