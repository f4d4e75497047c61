import { useIsFocused } from 'expo-router';
import { Children, isValidElement, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { isWeb, XStack, YStack } from 'tamagui';

import { useMotion } from '@/hooks/useMotion';
import { useShortScreen } from '@/hooks/useShortScreen';
import { palette } from '@/theme/palette';

import { ErrorText } from './ErrorText';
import { ScrollArea } from './ScrollArea';
import { shieldLastTap, TapShield } from './TapShield';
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

interface DialogActionsProps {
  /** Why the last press failed. */
  error?: string | false;
  children: ReactNode;
}

/**
 * A dialog's buttons, the main one first. As its direct child they stay in view while the rest
 * scrolls. On a short screen they share a line where they fit.
 */
export function DialogActions({ error, children }: DialogActionsProps) {
  const short = useShortScreen();
  return (
    <XStack flexDirection="row-reverse" flexWrap="wrap" gap="2" style={styles.actions}>
      {error ? (
        <YStack width="100%">
          <ErrorText>{error}</ErrorText>
        </YStack>
      ) : null}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <YStack key={button.key} flexGrow={1} maxWidth="100%" width={short ? undefined : '100%'}>
            {button}
          </YStack>
        ))}
    </XStack>
  );
}

const isActions = (child: ReactNode) => isValidElement(child) && child.type === DialogActions;

export function Dialog({ visible, title, message, onClose, onHidden, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  // A system surface can start or stop a night, and so change the screen under a dialog.
  const focused = useIsFocused();
  // The library reads a duration of 0 as its default.
  const fadeMs = useMotion() ? 180 : 1;
  // A number pad has no key that puts it away, so people tap beside it.
  const tapOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  const parts = Children.toArray(children);

  useLayoutEffect(() => {
    if (visible) shieldLastTap();
  }, [visible]);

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
      deviceWidth={width}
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
          <ScrollArea
            aboveFooter
            automaticallyAdjustKeyboardInsets={false}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <YStack gap="2" marginBottom="1">
              <Heading role="heading" aria-level={2}>
                {title}
              </Heading>
              {message ? <Body>{message}</Body> : null}
            </YStack>
            {parts.filter((part) => !isActions(part))}
          </ScrollArea>
          {parts.filter(isActions)}
        </YStack>
      </KeyboardAvoidingView>
      <TapShield />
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
  content: { padding: 24, paddingBottom: 8, gap: 12 },
  actions: { paddingHorizontal: 24, paddingTop: 8, paddingBottom: 16 },
});
