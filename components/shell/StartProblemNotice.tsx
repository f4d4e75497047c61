import { useTranslation } from 'react-i18next';

import { Notice, type IconName } from '@/components/ui';
import type { StartProblem } from '@/types/state';

const ICONS: Record<StartProblem, IconName> = {
  onboarding: 'moon-outline',
  microphoneDenied: 'mic-off-outline',
  microphoneUnavailable: 'call-outline',
  detectorUnavailable: 'pulse-outline',
  storageUnavailable: 'file-tray-full-outline',
};

interface StartProblemNoticeProps {
  problem: StartProblem;
  onDismiss?(): void;
}

export function StartProblemNotice({ problem, onDismiss }: StartProblemNoticeProps) {
  const { t } = useTranslation('tonight');
  return (
    <Notice
      urgent
      tone="warm"
      icon={ICONS[problem]}
      title={t(`problem.${problem}.title`)}
      message={t(`problem.${problem}.message`)}
      onDismiss={onDismiss}
    />
  );
}
