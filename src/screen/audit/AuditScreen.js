import { useEffect } from 'react';

import Button from 'component/button/Button';
import Screen from 'component/layout/Screen';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import {
  findActiveAudit,
  findUnseenAudit,
  getAuditRange,
  getAuditState,
  listPastAudits,
  markAuditSeen,
  startAudit,
} from 'domain/audit';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';
import { findById } from 'utils/collections';

import ActiveAudit from './ActiveAudit';
import AuditIntroduction from './AuditIntroduction';
import AuditSummary from './AuditSummary';
import PastAudits from './PastAudits';

/**
 * The audit with `auditId`, else the active one, else a summary that has not been seen, else the
 * introduction.
 */
export default function AuditScreen({ navigation, route }) {
  const { audits } = useData();
  const today = useToday();
  const { formatRange } = useFormatter();
  const runCommand = useCommand();
  const activeAudit = findActiveAudit(audits, today);
  const audit =
    findById(audits, route.params?.auditId) ?? activeAudit ?? findUnseenAudit(audits, today);
  const state = audit ? getAuditState(audit, today) : 'notStarted';
  const isPast = state === 'completed' || state === 'cancelled';
  const unseenAuditId = state === 'completed' && !audit.isSummarySeen ? audit.id : null;

  useEffect(() => {
    if (!unseenAuditId) return;
    // The param keeps the summary on screen once it counts as seen.
    navigation.setParams({ auditId: unseenAuditId });
    // A failed write loses nothing: Home keeps its notice, and the next visit tries again.
    runCommand(markAuditSeen, { id: unseenAuditId }).catch(() => {});
  }, [unseenAuditId, navigation, runCommand]);

  const startNewAudit = useSnackbarAction(async () => {
    await runCommand(startAudit);
    navigation.setParams({ auditId: undefined });
  });

  return (
    <Screen
      // Remounting scrolls to the top when another audit or state is shown.
      key={`${audit?.id}/${state}`}
      title="Audit"
      subtitle={audit && formatRange(getAuditRange(audit))}
      footer={!audit && <Button label="Start audit" icon="play" onPress={startNewAudit} />}
    >
      {!audit && <AuditIntroduction />}
      {state === 'active' && <ActiveAudit audit={audit} />}
      {isPast && <AuditSummary audit={audit} />}
      {isPast && !activeAudit && (
        <Button label="Start another audit" variant="tonal" onPress={startNewAudit} />
      )}
      <PastAudits audits={listPastAudits(audits, today).filter((other) => other !== audit)} />
    </Screen>
  );
}
