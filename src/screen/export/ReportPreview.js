import { useMemo } from 'react';

import Card from 'component/card/Card';
import AppText from 'component/text/AppText';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { renderReportText } from 'domain/export/reportText';
import { buildReportFigures } from 'domain/report/reportFigures';
import useData from 'hooks/useData';

/** The text summary exactly as it is exported. It can be selected and copied. */
export default function ReportPreview({ options: { range, clientId } }) {
  const data = useData();
  const today = useToday();
  const formatter = useFormatter();
  const text = useMemo(
    () => renderReportText(buildReportFigures(data, { range, clientId, today }), data, formatter),
    [data, range, clientId, today, formatter],
  );

  return (
    <Card>
      <AppText variant="caption" selectable>
        {text.trimEnd()}
      </AppText>
    </Card>
  );
}
