import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui';
import { GATE_MARGIN_DB } from '@/detection/Gate';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { SENSITIVITIES } from '@/types/detection';
import { DELAY_CHOICES_MIN } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';
import { useSetting } from './useSetting';

export function ListeningGroup() {
  const { t } = useTranslation(['settings', 'common']);
  const formats = useFormats();
  const [delayMin, setDelayMin] = useSetting('delayMin');
  const [sensitivity, setSensitivity] = useSetting('sensitivity');
  const running = useAppStore('session', ({ night }) => night !== null);
  const inMinutes = (minutes: number) =>
    minutes > 0 ? t('common:format.minutes', { minutes }) : undefined;

  return (
    <Group title={t('groups.listening')} footnote={running ? t('fromNextNight') : undefined}>
      <ChoiceRow
        icon="hourglass-outline"
        label={t('delay.label')}
        unit={t('delay.unit')}
        explanation={delayMin > 0 ? t('delay.hint', { minutes: delayMin }) : t('delay.hintOff')}
        choices={DELAY_CHOICES_MIN.map((value) => ({
          value,
          label: value > 0 ? formats.number(value) : t('off'),
          spoken: inMinutes(value),
        }))}
        value={delayMin}
        onChange={setDelayMin}
      />
      <ChoiceRow
        icon="ear-outline"
        label={t('sensitivity.label')}
        explanation={t(`sensitivity.${sensitivity}`, {
          margin: formats.decibels(GATE_MARGIN_DB[sensitivity]),
        })}
        choices={SENSITIVITIES.map((value) => ({ value, label: t(`common:sensitivity.${value}`) }))}
        value={sensitivity}
        onChange={setSensitivity}
      />
    </Group>
  );
}
