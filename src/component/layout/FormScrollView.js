import { useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from 'constants/tokens';

import { FormScrollContext } from './FormScrollContext';

const REVEAL_MARGIN = SPACING.xl;

/** A ScrollView that keeps the focused field above the keyboard and scrolls to new field errors. */
export default function FormScrollView({ style, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const focusedViewRef = useRef(null);

  const controller = useMemo(() => {
    function revealView(view) {
      view?.measureLayout(contentRef.current, (x, y, width, height) => {
        const viewport = viewportRef.current;
        const minOffset = y + height + REVEAL_MARGIN - viewport.height;
        const maxOffset = y - REVEAL_MARGIN;
        const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
      });
    }
    function setFocusedView(view) {
      focusedViewRef.current = view;
    }
    return { revealView, setFocusedView };
  }, []);

  // The keyboard shrinks this view when it opens.
  function updateViewportHeight(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    controller.revealView(focusedViewRef.current);
  }

  function updateViewportOffset(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={updateViewportHeight}
      onScroll={updateViewportOffset}
      style={style}
    >
      <View ref={contentRef} collapsable={false}>
        <FormScrollContext value={controller}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}
