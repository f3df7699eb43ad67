import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LinkButton from 'component/button/LinkButton';
import Card from 'component/card/Card';
import Notice from 'component/card/Notice';
import SegmentedBar from 'component/card/SegmentedBar';
import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { buildSummary } from 'domain/summary/buildSummary';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

import SummaryRow from './SummaryRow';
import SummaryTable from './SummaryTable';

const ENTRIES_PER_STEP = 15;

/** The client summary. Long sections list their first entries, and more on request. */
export default function SummaryPreview({ options }) {
  const data = useData();
  const formatter = useFormatter();
  const [maxEntryCounts, setMaxEntryCounts] = useState({
    unpaid: ENTRIES_PER_STEP,
    goodwill: ENTRIES_PER_STEP,
    awaiting: ENTRIES_PER_STEP,
  });
  const { title, clientName, projectName, period, overview, scope, sections, footnote } = useMemo(
    () => buildSummary(data, { ...options, maxEntryCounts }, formatter),
    [data, options, maxEntryCounts, formatter],
  );

  const showMoreEntries = (key) =>
    setMaxEntryCounts({ ...maxEntryCounts, [key]: maxEntryCounts[key] + ENTRIES_PER_STEP });
  const renderCaption = (text) =>
    Boolean(text) && (
      <AppText variant="caption" color="secondary">
        {text}
      </AppText>
    );
  const renderHeading = (text) => (
    <AppText variant="strong" role="heading">
      {text}
    </AppText>
  );

  return (
    <>
      <Card style={styles.page}>
        <View>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {renderCaption(joinDetails(clientName, projectName, period))}
        </View>
        <View style={styles.overview}>
          <SegmentedBar
            segments={overview.map(({ key, durationSec }) => ({ key, amount: durationSec }))}
          />
          <View>
            {overview.map((row) => (
              <SummaryRow key={row.key} row={row} classKey={row.key} />
            ))}
          </View>
        </View>
        {scope.projects.length > 0 && (
          <View style={styles.section}>
            {renderHeading(scope.title)}
            {scope.projects.map(({ id, name, terms, description }) => (
              <View key={id}>
                <AppText variant="label">{name}</AppText>
                {renderCaption(terms)}
                {renderCaption(description)}
              </View>
            ))}
          </View>
        )}
        {sections.map((section) => (
          <View key={section.key} style={styles.section}>
            {renderHeading(section.title)}
            {section.tables.map((table) => (
              <SummaryTable key={table.heading} table={table} />
            ))}
            {section.omittedCount > 0 && (
              <SpreadRow>
                {renderCaption(`${formatter.formatNumber(section.omittedCount)} more in the file`)}
                <LinkButton
                  label="Show more"
                  aria-label={`Show more: ${section.title}`}
                  onPress={() => showMoreEntries(section.key)}
                />
              </SpreadRow>
            )}
          </View>
        ))}
        {renderCaption(footnote)}
      </Card>
      <Notice
        tone="neutral"
        message="Never included: other clients, internal and unclassified work, this client’s private note, and what you really earn."
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.lg },
  overview: { gap: SPACING.xs },
  section: { gap: SPACING.sm },
});
