import { useTranslation } from 'react-i18next';

import { Button, ErrorText } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { Clip } from '@/types/records';

import { useClipPlayback } from '../useClipPlayback';

export function PlayLoudest({ clip }: { clip: Clip }) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const { status, leftSec, toggle } = useClipPlayback(clip);
  const left = useFormats().timer(leftSec);
  const playing = status === 'playing';

  return (
    <>
      <Button
        compact
        icon={playing ? 'pause' : 'play'}
        label={playing ? t('pauseWithTime', { left }) : t('playLoudest')}
        // A name that changed every second would talk over the clip.
        aria-label={t(playing ? 'pauseLoudest' : 'playLoudest')}
        onPress={toggle}
      />
      {status === 'failed' && <ErrorText>{t('failed')}</ErrorText>}
    </>
  );
}
