import { useNavigation } from '@react-navigation/native';

import TotalsCard from 'component/card/TotalsCard';
import Section from 'component/layout/Section';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';

/** The totals by class of an audit's `range`, with a link to that range in Reports. */
export default function AuditTotals({ title, totals, range }) {
  const navigation = useNavigation();
  const { formatHours } = useFormatter();
  const openReports = () => navigation.navigate(ROUTES.reports, { range });

  return (
    <Section title={title} action={{ label: 'Open in Reports', onPress: openReports }}>
      <TotalsCard
        totals={totals}
        filter={{ range }}
        accessory={
          <AppText variant="caption" color="secondary">
            {`${formatHours(totals.all.durationSec)} recorded`}
          </AppText>
        }
      />
    </Section>
  );
}
