import { useTranslation } from 'react-i18next';

import { Group, Row } from '@/components/ui';

// Names and licences read the same in every language.
const RECORDINGS = [
  ['AudioSet', 'Google, its raters and the uploaders · labels CC BY 4.0'],
  ['ESC-50', 'K. J. Piczak, Freesound · CC BY-NC 3.0'],
  ['Pixabay', 'jmj732/ANC_Bed_Speaker · Pixabay Content License'],
  ['Freesound', 'Erik Pritzens, mlsulli, poorenglishjuggler, swapnil_gt · CC0\nDaxter31 · CC BY'],
  ['Wikimedia Commons', 'Saaabaaato · CC0'],
  ['Coswara', 'LEAP lab, IISc Bangalore · CC BY 4.0'],
  ['BreathMY', 'University of Jaén · MIT'],
  ['breathing-classification-v2', 'peterprospl12 · MIT'],
  ['Speech Commands', 'P. Warden, Google · CC BY 4.0'],
  ['Moodist', 'remvze · Pixabay Content License, CC0'],
  ['MATA', 'Shinkareva lab · CC BY-NC 4.0'],
  ['librosa/data', 'LibriSpeech, Kevin MacLeod et al. · CC BY, public domain'],
  ['Piper', 'Rhasspy · MIT'],
] as const;

export function Credits() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <>
      <Group title={t('credits')}>
        <Row label={t('font')} hint="The Manrope Project Authors · SIL OFL 1.1" />
        <Row label={t('icons')} hint="Ionic · MIT" />
        <Row label={t('teacher', { name: 'Whisper' })} hint="OpenAI · Apache 2.0" />
        <Row label={t('teacher', { name: 'YAMNet' })} hint="Google · Apache 2.0" />
        <Row label={t('translation')} hint={t('translationNote')} />
      </Group>
      <Group title={t('recordings')} footnote={t('recordingsNote')}>
        {RECORDINGS.map(([name, credit]) => (
          <Row key={name} label={name} hint={credit} />
        ))}
      </Group>
    </>
  );
}
