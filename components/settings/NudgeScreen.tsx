import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Body, Button, Group, Screen, SwitchRow, useToast } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { NUDGE_KINDS, NUDGE_LEVELS } from '@/types/adapters';
import { NUDGE_LIMIT_CHOICES, NUDGE_REST_CHOICES_MIN } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';
import { useSetting } from './useSetting';

const VOLUME_HINT = Platform.OS === 'android' ? 'alarmVolume' : 'mediaVolume';

export function NudgeScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'nudge' });
  const { session } = useServices();
  const formats = useFormats();
  const toast = useToast();
  const [on, setOn] = useSetting('nudgesOn');
  const [kind, setKind] = useSetting('nudgeKind');
  const [level, setLevel] = useSetting('nudgeLevel');
  const [restMin, setRestMin] = useSetting('nudgeRestMin');
  const [limit, setLimit] = useSetting('nudgeLimit');

  async function preview(): Promise<void> {
    if (!(await session.previewNudge({ kind, level }))) toast(t('previewFailed'), 'failed');
  }

  const footer = (
    <Button variant="secondary" icon="play" label={t('preview')} onPress={() => void preview()} />
  );

  return (
    <Screen back title={t('title')} footer={footer}>
      <Body paddingHorizontal="2">{t('intro')}</Body>
      <Group footnote={t('caveat')}>
        <SwitchRow icon="hand-left-outline" label={t('switch')} value={on} onChange={setOn} />
      </Group>
      <Group>
        <ChoiceRow
          icon="musical-note-outline"
          label={t('kind.label')}
          explanation={t(`kind.${kind === 'sound' ? VOLUME_HINT : 'placement'}`)}
          choices={NUDGE_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <ChoiceRow
          icon="volume-medium-outline"
          label={t('level.label')}
          choices={NUDGE_LEVELS.map((value) => ({ value, label: t(`level.${value}`) }))}
          value={level}
          onChange={setLevel}
        />
        <ChoiceRow
          icon="hourglass-outline"
          label={t('rest')}
          choices={NUDGE_REST_CHOICES_MIN.map((value) => ({
            value,
            label: formats.minutes(value),
          }))}
          value={restMin}
          onChange={setRestMin}
        />
        <ChoiceRow
          icon="moon-outline"
          label={t('limit')}
          choices={NUDGE_LIMIT_CHOICES.map((value) => ({ value, label: formats.number(value) }))}
          value={limit}
          onChange={setLimit}
        />
      </Group>
    </Screen>
  );
}
