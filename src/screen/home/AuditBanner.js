import { useNavigation } from '@react-navigation/native';

import IconTile from 'component/icon/IconTile';
import Row from 'component/row/Row';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { AUDIT_DAY_COUNT, getAuditProgress } from 'domain/audit';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

/** The progress of the active audit. */
export default function AuditBanner({ audit }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { dayNumber, missedDays } = getAuditProgress(useData(), audit, useToday());
  const status =
    missedDays.length > 0
      ? `${formatCount(missedDays.length, 'day')} without a record`
      : 'Record everything';

  return (
    <Row
      leading={<IconTile icon="calendar" tone="success" />}
      title={`Day ${dayNumber} of ${AUDIT_DAY_COUNT}`}
      subtitle={joinDetails('Audit', status)}
      onPress={() => navigation.navigate(ROUTES.audit)}
    />
  );
}
