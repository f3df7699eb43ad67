import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DEFAULT_CATEGORY } from 'constants/categories';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { addActivity, updateActivity } from 'domain/activities';
import { findActivity } from 'domain/activityLog';
import { getAvailableAssignment, getDefaultAssignment } from 'domain/assignment';
import { resolveEditedRate } from 'domain/rates';
import { addDefaultStart, resolveTiming } from 'domain/timing';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useForm from 'hooks/useForm';
import useLeaveGuard from 'hooks/useLeaveGuard';
import { formatNumberInput, parseNumberFields, parseNumberInput } from 'utils/numberInput';

/**
 * The state of the Activity edit screen for its route params. `form.submitForm({ navigateAway })`
 * saves and then leaves, by default to the previous screen.
 */
export default function useActivityForm({ activityId, ...newActivityParams }) {
  const data = useData();
  const navigation = useNavigation();
  const today = useToday();
  const { showMessage } = useFeedback();
  const { formatWeekdayDate, locale } = useFormatter();
  const runCommand = useCommand();
  const [original] = useState(() => activityId && findActivity(data.activityLog, activityId));
  const [now, setNow] = useState(() => new Date());

  const form = useForm(
    () => (original ? copyValues(original, locale) : createValues(data, newActivityParams, locale)),
    saveActivity,
  );
  const leaveScreen = useLeaveGuard(form.isDirty);

  async function saveActivity(values, { navigateAway } = {}) {
    const { rateOverride } = values;
    const fields = { ...values, ...parseNumberFields({ rateOverride }, locale.groupingSeparator) };
    if (original) await runCommand(updateActivity, { ...fields, id: original.id });
    else await runCommand(addActivity, fields);
    leaveScreen(navigateAway);
    if (!original && values.timingEdits.date < today) confirmPastEntry(values.timingEdits.date);
  }

  // An entry on an earlier day may not appear on the screen that the user returns to.
  function confirmPastEntry(date) {
    showMessage(`Added to ${formatWeekdayDate(date)}`, {
      label: 'Add another',
      onPress: () => navigation.navigate(ROUTES.activityEdit, { date }),
    });
  }

  function setTimingEdits(nextEdits) {
    setNow(new Date());
    form.updateValues({ timingEdits: nextEdits });
  }

  const rateOverride = parseNumberInput(form.values.rateOverride, locale.groupingSeparator).value;
  const { timingEdits } = form.values;
  const edits = original ? timingEdits : addDefaultStart(data.activityLog, timingEdits, today);
  return {
    form,
    original,
    timing: resolveTiming(original, edits, now),
    rate: resolveEditedRate(data, original, { ...form.values, rateOverride }).rate,
    inheritedRate: resolveEditedRate(data, original, { ...form.values, rateOverride: null }),
    setTimingEdits,
    leaveScreen,
  };
}

function copyValues({ clientId, projectId, category, workClass, rateOverride, note }, locale) {
  return {
    clientId,
    projectId,
    category,
    workClass,
    timingEdits: {},
    rateOverride: formatNumberInput(rateOverride, locale.decimalSeparator),
    note,
  };
}

function createValues(data, { templateId, clientId, date }, locale) {
  if (templateId) {
    const template = findActivity(data.activityLog, templateId);
    return {
      ...copyValues(template, locale),
      ...getAvailableAssignment(data, template),
      timingEdits: { durationSec: template.durationSec },
    };
  }
  return {
    ...getDefaultAssignment(data, clientId),
    category: DEFAULT_CATEGORY,
    workClass: null,
    timingEdits: { date },
    rateOverride: '',
    note: '',
  };
}
