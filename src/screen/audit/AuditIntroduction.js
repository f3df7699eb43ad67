import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { getAuditEndDate } from 'domain/audit';

const STEPS = [
  {
    icon: 'stopwatch',
    tone: 'primary',
    title: 'Record everything',
    subtitle: 'Paid or not, even the two-minute calls.',
  },
  {
    icon: 'pricetag',
    tone: 'awaiting',
    title: 'Give each entry a class',
    subtitle: 'You decide what was extra.',
  },
  {
    icon: 'flag',
    tone: 'unpaid',
    title: 'See what the week cost',
    subtitle: 'By client, by class and over a year.',
  },
];

/** Explains an audit before it starts. */
export default function AuditIntroduction() {
  const lastDay = useFormatter().formatWeekdayDate(getAuditEndDate(useToday()));

  return (
    <>
      <EmptyState
        icon="calendar"
        tone="success"
        title="Seven days, every minute"
        message={`Find out how much of your week goes unpaid. The audit runs from today through ${lastDay}.`}
      />
      <RowGroup>
        {STEPS.map(({ icon, tone, title, subtitle }) => (
          <Row
            key={title}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </RowGroup>
    </>
  );
}
