import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Button, Caption, Card, Meter, Notice, Strong } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';

import type { FileTask } from './useFileTask';

export function TaskStatus({ task: { state, dismiss } }: { task: FileTask }) {
  const { t } = useTranslation(['transfer', 'common']);
  const formats = useFormats();
  if (state.status === 'idle') return null;

  if (state.status !== 'working') {
    return (
      <Notice
        urgent
        icon={state.status === 'done' ? 'checkmark-circle' : 'alert-circle'}
        tone={state.status === 'done' ? 'light' : 'heavy'}
        title={state.title}
        message={state.message}
        onDismiss={dismiss}
      />
    );
  }

  const pct = Math.round(state.progress * 100);
  return (
    <Card gap="2" paddingBottom="2">
      <XStack justifyContent="space-between" gap="3">
        <Strong flexShrink={1}>{state.title}</Strong>
        <Strong color="periwinkle">{formats.percent(pct)}</Strong>
      </XStack>
      <YStack
        role="progressbar"
        aria-label={state.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pct}
      >
        <Meter share={state.progress} />
      </YStack>
      <XStack alignItems="center" marginRight={-16}>
        <Caption flex={1}>{t('keepOpen')}</Caption>
        <Button compact variant="text" label={t('common:cancel')} onPress={state.cancel} />
      </XStack>
    </Card>
  );
}
