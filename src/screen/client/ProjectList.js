import { useNavigation } from '@react-navigation/native';

import IconTile from 'component/icon/IconTile';
import Section from 'component/layout/Section';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { ROUTES } from 'constants/routes';

import ProjectRow from './ProjectRow';

/** A client's projects. `rows` are the `projectRows` of buildClientFigures. */
export default function ProjectList({ clientId, rows }) {
  const navigation = useNavigation();
  const openForm = (projectId) => navigation.navigate(ROUTES.projectEdit, { clientId, projectId });
  const openWork = (projectId) =>
    navigation.navigate(ROUTES.activityList, { filter: { clientId, projectId } });

  return (
    <Section title="Projects" action={{ label: 'Add project', onPress: openForm }}>
      <RowGroup>
        {rows.map(({ project, totals }) => (
          <ProjectRow
            key={project.id}
            project={project}
            totals={totals}
            onPress={() => (totals.all.count > 0 ? openWork(project.id) : openForm(project.id))}
            onEdit={() => openForm(project.id)}
          />
        ))}
        {rows.length === 0 && (
          <Row
            leading={<IconTile icon="folder-open" tone="neutral" />}
            title="No projects yet"
            subtitle="A project holds the scope you agreed, so you can tell what goes beyond it."
          />
        )}
      </RowGroup>
    </Section>
  );
}
