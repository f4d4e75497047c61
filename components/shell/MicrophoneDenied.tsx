import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

import { StartProblemNotice } from './StartProblemNotice';

/** Takes the place of a button that would open the microphone. */
export function MicrophoneDenied() {
  const { t } = useTranslation();
  const { access } = useServices();
  return (
    <>
      <StartProblemNotice problem="microphoneDenied" />
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('openSettings')}
        onPress={() => void attempt(access.openSettings)}
      />
    </>
  );
}
