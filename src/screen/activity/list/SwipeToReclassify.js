import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

/**
 * Reveals a Reclassify button when its content is swiped left. `children(isOpen)` renders the
 * content, which must ignore presses while open so that the swipe does not count as one.
 */
export default function SwipeToReclassify({ onReclassify, children }) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(progress, translation, swipeable) {
    return (
      <Touchable
        aria-hidden={!isOpen}
        disabled={!isOpen}
        rippleColor={colors.glassBorder}
        onPress={() => {
          swipeable.close();
          onReclassify();
        }}
        style={[styles.action, { backgroundColor: colors.button }]}
      >
        <Icon name="swap-horizontal" color={colors.onButton} />
        <AppText variant="chip" color="onButton">
          Reclassify
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children(isOpen)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
