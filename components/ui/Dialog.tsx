import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { isWeb, styled, YStack } from 'tamagui';

import { useMotion } from '@/hooks/useMotion';
import { palette } from '@/theme/palette';

import { Body, Heading } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The user asks to leave: a tap outside, Back or Escape. */
  onClose(): void;
  /** The dialog has left the screen. iOS can present another, or a picker, only after this. */
  onHidden?(): void;
  children: ReactNode;
}

/** A dialog's buttons, the last of which is text alone and so needs less room below. */
export const DialogActions = styled(YStack, { gap: '2', marginTop: '1', marginBottom: -12 });

export function Dialog({ visible, title, message, onClose, onHidden, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  // A system surface can start or stop a night, and so change the screen under a dialog.
  const focused = useIsFocused();
  // The library reads a duration of 0 as its default.
  const fadeMs = useMotion() ? 180 : 1;
  // A number pad has no key that puts it away, so people tap beside it.
  const tapOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <ReactNativeModal
      isVisible={visible && focused}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fadeMs}
      animationOutTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropTransitionOutTiming={fadeMs}
      useNativeDriver={!isWeb}
      statusBarTranslucent
      deviceHeight={height}
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={tapOutside} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={() => onHidden?.()}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <YStack
          flexShrink={1}
          width="100%"
          maxWidth={380}
          marginTop={insets.top + 16}
          marginBottom={insets.bottom + 16}
          borderRadius="hero"
          borderWidth={1}
          borderColor="glassEdge"
          backgroundColor="raised"
          overflow="hidden"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <YStack gap="2" marginBottom="1">
              <Heading role="heading" aria-level={2}>
                {title}
              </Heading>
              {message ? <Body>{message}</Body> : null}
            </YStack>
            {children}
          </ScrollView>
        </YStack>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: palette.black },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  content: { padding: 24, gap: 12 },
});
