import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { YStack } from 'tamagui';

import { Body, screenContentStyle, Title } from '@/components/ui';

import { Picture, type Topic } from './Pictures';

const PICTURE_SIZE = 260;
const PICTURE_SHARE_OF_HEIGHT = 0.36;
/** Room for the longest text, so that the pictures of all pages stand level. */
const TEXT_HEIGHT = 168;

/** `current` is false for a card that waits beside the one in view. */
export function Page({ topic, current = true }: { topic: Topic; current?: boolean }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      aria-hidden={!current}
      alwaysBounceVertical={false}
      contentContainerStyle={[screenContentStyle, styles.page]}
    >
      <Picture topic={topic} size={Math.min(PICTURE_SIZE, height * PICTURE_SHARE_OF_HEIGHT)} />
      <YStack gap="3" maxWidth={330} minHeight={TEXT_HEIGHT}>
        <Title role="heading" aria-level={1} textAlign="center">
          {t(`${topic}.title`)}
        </Title>
        <Body fontSize={16} textAlign="center">
          {topic === 'medical' ? t('common:disclaimer') : t(`${topic}.message`)}
        </Body>
      </YStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingTop: 32,
    paddingBottom: 0,
  },
});
