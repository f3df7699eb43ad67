import { use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from 'component/icon/Icon';
import { FormScrollContext } from 'component/layout/FormScrollContext';
import AppText from 'component/text/AppText';
import useAnnouncement from 'hooks/useAnnouncement';
import useColors from 'hooks/useColors';

/** The message under an invalid field; nothing without one. It scrolls itself into view. */
export default function FieldError({ message }) {
  const colors = useColors();
  const scrollController = use(FormScrollContext);
  const viewRef = useRef(null);
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View
      ref={viewRef}
      onLayout={() => scrollController?.revealView(viewRef.current)}
      style={styles.error}
    >
      <Icon name="alert-circle" size={17} color={colors.danger} />
      <AppText variant="caption" color="danger" role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  message: { flex: 1 },
});
