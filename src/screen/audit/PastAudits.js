import { useNavigation } from '@react-navigation/native';

import IconTile from 'component/icon/IconTile';
import Section from 'component/layout/Section';
import PagedRowGroup from 'component/row/PagedRowGroup';
import Row from 'component/row/Row';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { getAuditRange } from 'domain/audit';
import { calculateFilteredTotals } from 'domain/totals';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

/** Completed and cancelled audits, each opening its summary; nothing if there are none. */
export default function PastAudits({ audits }) {
  const navigation = useNavigation();
  const data = useData();
  const { formatMoney, formatRange } = useFormatter();
  if (audits.length === 0) return null;

  function openSummary(audit) {
    // Unlike navigate, push would open the screen twice on a double tap.
    if (navigation.isFocused()) navigation.push(ROUTES.audit, { auditId: audit.id });
  }

  function renderAudit(audit) {
    const isCancelled = audit.state === 'cancelled';
    const range = getAuditRange(audit);
    const { unpaid } = calculateFilteredTotals(data, { range });
    return (
      <Row
        key={audit.id}
        leading={
          isCancelled ? (
            <IconTile icon="close" tone="neutral" />
          ) : (
            <IconTile icon="flag" tone="success" />
          )
        }
        title={formatRange(range)}
        subtitle={joinDetails(
          isCancelled ? 'Canceled' : 'Finished',
          `${formatMoney(unpaid.valueCents)} unpaid`,
        )}
        onPress={() => openSummary(audit)}
      />
    );
  }

  return (
    <Section title="Past audits">
      <PagedRowGroup items={audits} renderItem={renderAudit} />
    </Section>
  );
}
