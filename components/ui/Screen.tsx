import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { useMotion } from '@/hooks/useMotion';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollArea';
import { Sky } from './Sky';
import { Caption, Heading, Title } from './Text';

/** The margins of a screen's content, for a list that scrolls by itself. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: SCREEN_MARGIN,
};

/** A screen that a link opened has nothing behind it, so it leads to Tonight. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button. A function takes the place of `goBack`. */
  back?: boolean | (() => void);
  /** At the header's right. */
  action?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** False for a child that scrolls by itself, with `screenContentStyle`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Header({ title, subtitle, back, action }: HeaderProps) {
  const { t } = useTranslation();
  const Name = back ? Heading : Title;
  return (
    <XStack
      alignItems="center"
      gap="3"
      minHeight={72}
      paddingHorizontal={SCREEN_MARGIN}
      paddingVertical="3"
    >
      {back && (
        <IconButton icon="chevron-back" label={t('back')} onPress={back === true ? goBack : back} />
      )}
      <YStack flex={1}>
        <Name role="heading" aria-level={1}>
          {title}
        </Name>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </YStack>
      {action}
    </XStack>
  );
}

export function Screen({ scroll = true, scrollRef, footer, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) ?? insets.bottom;

  return (
    <YStack flex={1} position="relative" backgroundColor="ground">
      <Sky drifting={useMotion()} />
      {/* On iOS the scroll view makes room for the keyboard, and brings the field into view. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={{ flex: 1 }}
      >
        <YStack flex={1} paddingTop={insets.top} paddingBottom={bottom}>
          {header.title ? <Header {...header} /> : null}
          {scroll ? (
            <ScrollArea
              ref={scrollRef}
              aboveFooter={Boolean(footer)}
              contentContainerStyle={[screenContentStyle, { gap: CARD_GAP }]}
            >
              {children}
            </ScrollArea>
          ) : (
            <YStack flex={1}>{children}</YStack>
          )}
          {footer ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.footer}
              contentContainerStyle={styles.footerContent}
            >
              {footer}
            </ScrollView>
          ) : null}
        </YStack>
      </KeyboardAvoidingView>
    </YStack>
  );
}

const styles = StyleSheet.create({
  // It scrolls only when very large text would otherwise push it off the screen.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '80%' },
  footerContent: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 16,
  },
});
