import { use, useDeferredValue, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import Notice from 'component/card/Notice';
import FormScrollView from 'component/layout/FormScrollView';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING } from 'constants/tokens';
import { LockCoverContext } from 'context/LockCoverContext';
import useColors from 'hooks/useColors';
import useDiscardConfirmation from 'hooks/useDiscardConfirmation';
import useDoubleTapWindow from 'hooks/useDoubleTapWindow';
import useLayout from 'hooks/useLayout';

import useDialogStack from './useDialogStack';

const PADDING = 20;

/**
 * A dialog at the bottom of the screen, within a thumb's reach. It is open while mounted.
 * @param {object} props
 * @param {object} [props.action] Button props of the main action.
 * @param {?string} [props.cancelLabel] null omits the button that calls `onDismiss`.
 * @param {boolean} [props.hasUnsavedInput] Makes the backdrop and Android Back ask first.
 * @param {boolean} [props.isAnswerRequired] Makes the backdrop ignore taps.
 * @param {import('react').ReactNode} [props.list] A list that scrolls itself, below `children`.
 */
export default function Dialog({
  title,
  message,
  errorMessage,
  action,
  cancelLabel = 'Cancel',
  hasUnsavedInput = false,
  isAnswerRequired = false,
  list,
  onDismiss,
  children,
}) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { isTopmost } = useDialogStack();
  const isCovered = use(LockCoverContext);
  const confirmDiscard = useDiscardConfirmation();
  // Paper fades a modal in only if it was first rendered hidden.
  const isVisible = useDeferredValue(true, false);
  // On iOS Paper nests two views and only the outer one would flex, so the limit must be a number.
  const [areaHeight, setAreaHeight] = useState(useLayout().height);
  const maxHeight = areaHeight - top - SPACING.sm;
  const paddingBottom = Math.max(bottom, SPACING.lg);
  // A button of the dialog can appear under the double tap that opened it.
  const isBlockingTouches = useDoubleTapWindow();
  const Body = list ? View : FormScrollView;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  async function requestDismissal() {
    if (!hasUnsavedInput || (await confirmDiscard())) onDismiss();
  }

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        aria-label={title}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}
      >
        <Modal
          visible={isVisible}
          dismissable={!isCovered && !isAnswerRequired}
          dismissableBackButton={!isCovered}
          overlayAccessibilityLabel="Close dialog"
          onDismiss={requestDismissal}
          style={styles.modal}
          contentContainerStyle={[
            styles.surface,
            { maxHeight, paddingBottom, backgroundColor: colors.card },
          ]}
        >
          <Body style={styles.body}>
            <View style={styles.content}>
              <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
              {Boolean(message) && <AppText color="secondary">{message}</AppText>}
              {children}
            </View>
          </Body>
          {list}
          <View style={styles.actions}>
            <Notice message={errorMessage} />
            <ButtonRow>
              {cancelLabel && <Button label={cancelLabel} variant="tonal" onPress={onDismiss} />}
              {action && <Button {...action} />}
            </ButtonRow>
          </View>
        </Modal>
        {isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { borderTopLeftRadius: RADIUS.header, borderTopRightRadius: RADIUS.header },
  body: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: PADDING, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, paddingHorizontal: PADDING, paddingTop: SPACING.md },
});
