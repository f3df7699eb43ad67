import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LinkButton from 'component/button/LinkButton';

import AppText from './AppText';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 180;

/** A user's note. A long one starts collapsed, so that it does not push controls off the screen. */
export default function ExpandableText({ text, variant }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <AppText
        variant={variant}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <View style={styles.toggle}>
          <LinkButton
            label={isExpanded ? 'Show less' : 'Show more'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'flex-start', marginVertical: -8 },
});
