import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Caption, Icon } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { mayIncludeOthers } from '@/services/voices/heardVoices';
import type { NightReport } from '@/types/records';

/** One line for beside a score, until it is settled whose snoring that counts. */
export function VoiceCaveat({ report: { night } }: { report: Pick<NightReport, 'night'> }) {
  const { t } = useTranslation('voices');
  const isInDoubt = useAppStore('settings', (settings) => mayIncludeOthers(night, settings));
  if (!isInDoubt) return null;
  return (
    <XStack alignItems="center" gap={6} maxWidth="100%">
      <Icon name="people-outline" size={16} color="peach" />
      <Caption color="peach" flexShrink={1}>
        {t('caveat')}
      </Caption>
    </XStack>
  );
}
