import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ClientDialog from 'component/dialog/ClientDialog';
import FilterChip from 'component/input/FilterChip';
import SegmentedControl from 'component/input/SegmentedControl';
import { SPACING } from 'constants/tokens';
import { useToday } from 'context/TodayContext';
import { getClientName } from 'domain/clients';
import { convertPeriod, getPeriodKind } from 'domain/report/periods';
import useData from 'hooks/useData';
import useLayout from 'hooks/useLayout';
import { findById } from 'utils/collections';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
];
const MIN_PERIOD_CONTROL_WIDTH = 192;

/** Picks the kind of period and the client. An undefined `clientId` means all clients. */
export default function ReportControls({
  range,
  clientId,
  onRangeChange,
  onClientChange,
  onChooseDates,
}) {
  const {
    clients,
    settings: { weekStart },
  } = useData();
  const today = useToday();
  const { fontScale } = useLayout();
  const [isChoosingClient, setIsChoosingClient] = useState(false);

  function selectPeriodKind(kind) {
    if (kind === 'custom') onChooseDates();
    else onRangeChange(convertPeriod(range, kind, { weekStart, today }));
  }

  return (
    <View style={styles.controls}>
      <View style={[styles.period, { flexBasis: MIN_PERIOD_CONTROL_WIDTH * fontScale }]}>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={getPeriodKind(range, weekStart)}
          onChange={selectPeriodKind}
        />
      </View>
      {clients.length > 0 && (
        <FilterChip
          label="Client"
          valueText={clientId ? getClientName(findById(clients, clientId)) : null}
          onPress={() => setIsChoosingClient(true)}
          onClear={() => onClientChange(undefined)}
        />
      )}
      {isChoosingClient && (
        <ClientDialog
          selectedValue={clientId}
          onSelect={onClientChange}
          onDismiss={() => setIsChoosingClient(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // With flexShrink, Yoga would ignore flexBasis here and never wrap the row.
  period: { flexGrow: 1, maxWidth: '100%' },
});
