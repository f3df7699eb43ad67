import Section from 'component/layout/Section';
import ActivityRow from 'component/row/ActivityRow';
import RowGroup from 'component/row/RowGroup';
import { resolveHourlyRate } from 'domain/rates';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

const PREVIEW_COUNT = 5;

/** The first additions of an ImportPlan, as the Work list will show them. */
export default function PreviewSection({ additions }) {
  const { settings } = useData();
  if (additions.length === 0) return null;

  function renderAddition({ entry, client, project, workClass, rateOverride }) {
    const { rate } = resolveHourlyRate({ rateOverride, project, client, settings });
    return (
      <ActivityRow
        key={entry.rowNumber}
        title={joinDetails(client?.name, project?.name)}
        activity={{ ...entry, workClass, rateApplied: rate }}
      />
    );
  }

  return (
    <Section title={additions.length > PREVIEW_COUNT ? 'First entries' : 'Entries'} isMinor>
      <RowGroup>{additions.slice(0, PREVIEW_COUNT).map(renderAddition)}</RowGroup>
    </Section>
  );
}
