import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Button, Caption, Card, Heading, Overline, Section, Subheading } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { TrialProgress } from '@/services/trials';
import type { Night } from '@/types/records';

import { PlanDots } from './PlanDots';
import { TrialCheck } from './TrialCheck';
import { useRemedy } from './useRemedy';

interface RunningTrialProps {
  progress: TrialProgress;
  unanswered: Night[];
  onStop(): void;
}

export function RunningTrial({ progress, unanswered, onStop }: RunningTrialProps) {
  const { t } = useTranslation('trials');
  const formats = useFormats();
  const { name, done, total } = useRemedy(progress);

  return (
    <>
      <Card hero gap="4" testID="running-trial">
        <YStack gap="1">
          <Overline>{t('progress', { done, total })}</Overline>
          <Heading role="heading" aria-level={2}>
            {t('question', { name })}
          </Heading>
          <Subheading color={progress.next ? 'peach' : 'periwinkle'}>
            {t(progress.next ? 'tonight.with' : 'tonight.without', { name })}
          </Subheading>
        </YStack>
        <PlanDots {...progress} />
        <Caption>{t('running.wait')}</Caption>
      </Card>
      {unanswered.length > 0 && (
        <Section title={t('running.toConfirm')}>
          {unanswered.map((night) => (
            <YStack key={night.id} gap="1">
              <Caption paddingHorizontal="2">{formats.date(night.nightDate)}</Caption>
              <TrialCheck night={night} />
            </YStack>
          ))}
        </Section>
      )}
      <Button variant="text" label={t('stop.action')} onPress={onStop} />
    </>
  );
}
