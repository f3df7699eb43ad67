import { StyleSheet, View } from 'react-native';

import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { MAX_DURATION_SEC } from 'constants/limits';
import { SPACING } from 'constants/tokens';
import { WORK_CLASS } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import { calculateValueCents, describeDuration } from 'domain/valuation';
import useData from 'hooks/useData';
import { formatExactDuration } from 'utils/duration';

/** The live value of the form and how it comes about, beside Save. */
export default function ValueFooter({ form, durationSec, rate }) {
  const { roundingMinutes } = useData().settings;
  const { formatMoney, formatRate } = useFormatter();
  const { workClass } = form.values;
  const isInternal = workClass === WORK_CLASS.internal;
  const valueCents = calculateValueCents(
    { durationSec, rateApplied: rate, workClass },
    roundingMinutes,
  );
  const duration = describeDuration(
    durationSec,
    isInternal ? 0 : roundingMinutes,
    formatExactDuration,
  );

  return (
    <>
      <Notice message={form.errorMessage} />
      <View style={styles.row}>
        <View accessible style={styles.value}>
          <FittedText variant="title">
            {isInternal || durationSec > MAX_DURATION_SEC ? 'No value' : formatMoney(valueCents)}
          </FittedText>
          <AppText variant="caption" color="secondary">
            {isInternal ? `${duration} of internal work` : `${duration} × ${formatRate(rate)}`}
          </AppText>
        </View>
        <View style={styles.save}>
          <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: '44%', flexShrink: 1 },
  save: { flexGrow: 1, minWidth: 96 },
});
