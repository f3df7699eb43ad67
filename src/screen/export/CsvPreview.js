import { StyleSheet, View } from 'react-native';

import Badge from 'component/card/Badge';
import Card from 'component/card/Card';
import AppText from 'component/text/AppText';
import { useFormatter } from 'context/FormatterContext';
import { CSV_COLUMNS } from 'domain/export/csv';

/** The CSV file's row count and columns. */
export default function CsvPreview({ entryCount }) {
  const { formatCount } = useFormatter();
  return (
    <Card accessible>
      <View>
        <AppText variant="title">{formatCount(entryCount, 'row')}</AppText>
        <AppText variant="caption" color="secondary">
          One for each entry, oldest first, with these columns:
        </AppText>
      </View>
      <View style={styles.columns}>
        {CSV_COLUMNS.map((column) => (
          <Badge key={column} label={column} tone="neutral" />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
