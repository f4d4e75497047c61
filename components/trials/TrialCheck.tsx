import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Button, useSave } from '@/components/ui';
import { useTrialCheckQuery } from '@/hooks/queries/useTrialCheckQuery';
import { useServices } from '@/hooks/useServices';
import type { NightInTrial } from '@/services/trials';
import type { Night } from '@/types/records';

import { StripFrame, StripText, TrialStrip } from './TrialStrip';
import { useRemedy } from './useRemedy';

function Check({ night, progress, withFactor, standing }: NightInTrial) {
  const { t } = useTranslation('trials', { keyPrefix: 'check' });
  const { trials } = useServices();
  const save = useSave();
  const { name, done, total } = useRemedy(progress);
  const answer = (asPlanned: boolean) => void save(trials.answer(night.id, asPlanned));

  if (progress.next === null) {
    return <TrialStrip testID="trial-check" icon="flask" text={t('ended')} />;
  }
  if (standing !== 'unanswered') {
    const icon = standing === 'counted' ? 'checkmark-circle' : 'flask-outline';
    return <TrialStrip testID="trial-check" icon={icon} text={t(standing, { done, total })} />;
  }
  return (
    <StripFrame testID="trial-check" flexWrap="wrap" paddingVertical="2" paddingRight="2">
      <StripText flexGrow={1} flexShrink={1} flexBasis={96}>
        {t(withFactor ? 'with' : 'without', { name })}
      </StripText>
      <XStack>
        <Button
          compact
          variant="text"
          label={t('no')}
          aria-label={t('noSpoken')}
          onPress={() => answer(false)}
        />
        <Button compact label={t('yes')} aria-label={t('yesSpoken')} onPress={() => answer(true)} />
      </XStack>
    </StripFrame>
  );
}

/** Asks whether a trial's night went as planned, and then says whether it counts. */
export function TrialCheck({ night }: { night: Night }) {
  const check = useTrialCheckQuery(night.id).data;
  return check ? <Check {...check} /> : null;
}
