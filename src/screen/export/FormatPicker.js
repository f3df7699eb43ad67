import IconTile from 'component/icon/IconTile';
import RadioRow from 'component/row/RadioRow';
import RowGroup from 'component/row/RowGroup';

const FORMATS = [
  {
    format: 'csv',
    title: 'Spreadsheet (CSV)',
    subtitle: 'Every entry, for bookkeeping',
    icon: 'grid',
    tone: 'billable',
  },
  {
    format: 'text',
    title: 'Text report',
    subtitle: 'The figures from Reports, for you',
    icon: 'document-text',
    tone: 'included',
  },
  {
    format: 'summary',
    title: 'Client summary',
    subtitle: 'One client only, safe to hand over',
    icon: 'reader',
    tone: 'unpaid',
  },
];

/** Picks what to export. */
export default function FormatPicker({ value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label="Format">
      {FORMATS.map(({ format, title, subtitle, icon, tone }) => (
        <RadioRow
          key={format}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </RowGroup>
  );
}
