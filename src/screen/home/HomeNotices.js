import { useNavigation } from '@react-navigation/native';

import IconTile from 'component/icon/IconTile';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { getAssignmentNames } from 'domain/assignment';
import { findActiveAudit, findUnseenAudit } from 'domain/audit';
import { listActivitiesToCorrect } from 'domain/timer';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

import AuditBanner from './AuditBanner';

/** One row for each thing that waits for the user. */
export default function HomeNotices({ awaitingSum, previousMonth }) {
  const navigation = useNavigation();
  const data = useData();
  const today = useToday();
  const { formatMoney, formatNumber, formatRange } = useFormatter();
  const activeAudit = findActiveAudit(data.audits, today);
  const unseenAudit = findUnseenAudit(data.audits, today);

  return (
    <RowGroup>
      {listActivitiesToCorrect(data.activityLog).map((activity) => (
        <Row
          key={activity.id}
          leading={<IconTile icon="build" tone="danger" />}
          title="An entry needs its duration corrected"
          maxLines={3}
          subtitle={joinDetails('Not counted yet', getAssignmentNames(data, activity).clientName)}
          onPress={() => navigation.navigate(ROUTES.activityEdit, { activityId: activity.id })}
        />
      ))}
      {awaitingSum.count > 0 && (
        <Row
          leading={<IconTile icon="hourglass" tone="awaiting" />}
          title={`${formatNumber(awaitingSum.count)} awaiting classification`}
          subtitle={`Worth ${formatMoney(awaitingSum.valueCents)}`}
          onPress={() => navigation.navigate(ROUTES.classify)}
        />
      )}
      {previousMonth && (
        <Row
          leading={<IconTile icon="stats-chart" tone="unpaid" />}
          title={`${formatMoney(previousMonth.unpaidCents)} unpaid last month`}
          subtitle={`See the report for ${formatRange(previousMonth.range)}`}
          onPress={() => navigation.navigate(ROUTES.reports, { range: previousMonth.range })}
        />
      )}
      {activeAudit && <AuditBanner audit={activeAudit} />}
      {unseenAudit && (
        <Row
          leading={<IconTile icon="flag" tone="success" />}
          title="Your audit is finished"
          subtitle={`See the summary of ${formatRange(unseenAudit)}`}
          onPress={() => navigation.navigate(ROUTES.audit, { auditId: unseenAudit.id })}
        />
      )}
    </RowGroup>
  );
}
