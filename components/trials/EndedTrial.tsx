import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { EveryNightSwitch } from '@/components/factors/EveryNightSwitch';
import { Body, Button, Caption, Card, Heading, IconButton, Strong, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { canGoOn, describeResult, EXTENSION_NIGHTS } from '@/services/trials';
import type { TrialResult, TrialStatus, Verdict } from '@/services/trials';
import type { ColorName } from '@/theme/palette';

import { EffectRange } from './EffectRange';
import { useRemedy } from './useRemedy';

const INKS: Record<Verdict, ColorName> = {
  helps: 'lightText',
  worse: 'heavyText',
  noLargeEffect: 'periwinkle',
  needsMoreNights: 'textSoft',
};

interface EndedTrialProps {
  status: TrialStatus;
  result: TrialResult;
  /** No other trial runs, so that this one can be acted on. */
  isFree: boolean;
  onRemove(): void;
}

function NextStep({ status, result }: Pick<EndedTrialProps, 'status' | 'result'>) {
  const { t } = useTranslation('trials', { keyPrefix: 'ended' });
  const { trials, factors } = useServices();
  const save = useSave();
  const { factor } = useRemedy(status);
  const { id, stoppedEarly } = status.trial;

  if (factor.hidden) return null;
  if (result.verdict === 'helps') {
    return (
      <EveryNightSwitch
        value={factor.everyNight}
        onChange={(everyNight) => void save(factors.setEveryNight(factor.id, everyNight))}
      />
    );
  }
  if (result.verdict !== 'needsMoreNights') return null;
  if (!canGoOn({ ...status, factor })) return <Caption>{t('undecided')}</Caption>;
  return (
    <Button
      compact
      variant="secondary"
      label={stoppedEarly ? t('resume') : t('extend', { nights: EXTENSION_NIGHTS })}
      onPress={() => void save(trials.goOn(id))}
    />
  );
}

export function EndedTrial({ status, result, isFree, onRemove }: EndedTrialProps) {
  const { t, i18n } = useTranslation('trials');
  const formats = useFormats();
  const { name } = useRemedy(status);
  const { verdict, detail } = describeResult(result, i18n.language);
  const [first, last] = [status.counted[0], status.counted.at(-1)];

  return (
    <Card testID="ended-trial">
      <XStack gap="2">
        <YStack flex={1}>
          <Strong role="heading" aria-level={3}>
            {t('question', { name })}
          </Strong>
          <Heading color={INKS[result.verdict]}>{verdict}</Heading>
        </YStack>
        <IconButton
          plain
          icon="trash-outline"
          color="textMuted"
          label={t('remove.action', { name })}
          onPress={onRemove}
          style={{ alignSelf: 'flex-start', margin: -10 }}
        />
      </XStack>
      <Body>{detail}</Body>
      {result.effect && <EffectRange effect={result.effect} color={INKS[result.verdict]} />}
      {first && last && (
        <Caption>
          {t('ended.nights', {
            from: formats.date(first.night.nightDate, 'withYear'),
            to: formats.date(last.night.nightDate, 'withYear'),
            ...status.done,
          })}
        </Caption>
      )}
      {isFree && <NextStep status={status} result={result} />}
    </Card>
  );
}
