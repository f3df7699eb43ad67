import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from 'component/card/Card';
import { RADIUS } from 'constants/tokens';

import RowDivider from './RowDivider';

/** A card of rows with dividers between them. Without any row it renders nothing. */
export default function RowGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.clip} {...viewProps}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
