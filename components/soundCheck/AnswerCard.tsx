import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { useSetting } from '@/components/settings/useSetting';
import {
  Body,
  Button,
  Card,
  Heading,
  Icon,
  TONES,
  type IconName,
  type Tone,
} from '@/components/ui';
import { GATE_MARGIN_DB } from '@/detection/Gate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import type { SoundCheckAnswer } from '@/services/soundCheck/answer';

const LOOKS: Record<SoundCheckAnswer['outcome'], { icon: IconName; tone: Tone }> = {
  heard: { icon: 'checkmark-circle', tone: 'light' },
  barelyHeard: { icon: 'checkmark-circle-outline', tone: 'moderate' },
  tooFaint: { icon: 'alert-circle-outline', tone: 'warm' },
  notASnore: { icon: 'help-circle-outline', tone: 'warm' },
  nothing: { icon: 'help-circle-outline', tone: 'warm' },
};

export function AnswerCard({ answer }: { answer: SoundCheckAnswer }) {
  const { t } = useTranslation(['soundCheck', 'common']);
  const { decibels } = useFormats();
  const [sensitivity, setSensitivity] = useSetting('sensitivity');
  const { outcome, advice, betterSensitivity } = answer;
  const { ink, fill } = TONES[LOOKS[outcome].tone];
  const title = t(`answer.${outcome}.title`);
  const figures = {
    height: decibels(answer.overRoomDb),
    margin: decibels(GATE_MARGIN_DB[sensitivity]),
    level: t(`common:sensitivity.${sensitivity}`),
  };
  useAnnouncement(title);

  return (
    <Card hero testID="sound-check-answer" gap="2" backgroundColor={fill}>
      <XStack alignItems="center" gap="2">
        <Icon name={LOOKS[outcome].icon} size={28} color={ink} />
        <Heading role="heading" aria-level={2} flex={1}>
          {title}
        </Heading>
      </XStack>
      <Body color="text">{t(`answer.${outcome}.message`, figures)}</Body>
      <Body>{t(`advice.${advice ?? 'none'}`, { room: decibels(answer.roomDb) })}</Body>
      {betterSensitivity && (
        <Button
          compact
          variant="secondary"
          label={t('useSensitivity', { level: t(`common:sensitivity.${betterSensitivity}`) })}
          onPress={() => setSensitivity(betterSensitivity)}
          style={{ marginTop: 4 }}
        />
      )}
    </Card>
  );
}
