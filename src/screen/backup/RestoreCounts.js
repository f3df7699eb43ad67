import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { useFormatter } from 'context/FormatterContext';
import { joinDetails } from 'utils/text';

const COLLECTIONS = [
  { name: 'activities', title: 'Entries', icon: 'time', tone: 'primary' },
  { name: 'clients', title: 'Clients', icon: 'people', tone: 'info' },
  { name: 'projects', title: 'Projects', icon: 'folder', tone: 'goodwill' },
  { name: 'audits', title: 'Audits', icon: 'calendar', tone: 'warning' },
];

/** How many records of each kind a Backup holds, and what its RestorePlan does with them. */
export default function RestoreCounts({ backup, plan }) {
  const { formatNumber } = useFormatter();

  function describeCounts(name) {
    const { addedCount, updatedCount } = plan.counts[name];
    const keptCount = backup[name].length - addedCount - updatedCount;
    return joinDetails(
      addedCount > 0 && `${formatNumber(addedCount)} new`,
      updatedCount > 0 && `${formatNumber(updatedCount)} updated`,
      keptCount > 0 && `${formatNumber(keptCount)} already here`,
    );
  }

  return (
    <RowGroup>
      {COLLECTIONS.map(({ name, ...rowProps }) => (
        <SettingRow
          key={name}
          subtitle={describeCounts(name)}
          value={formatNumber(backup[name].length)}
          {...rowProps}
        />
      ))}
      <SettingRow
        icon="pricetag"
        tone="success"
        title="Settings"
        subtitle={describeSettings(plan)}
      />
    </RowGroup>
  );
}

function describeSettings({ isPhoneEmpty, change }) {
  const names = 'Default rate, currency, week start and rounding';
  if (isPhoneEmpty) return `${names} come from the backup`;
  if (change.settings) return 'A rate or currency that you have not set comes from the backup';
  return `${names} stay as they are on this phone`;
}
