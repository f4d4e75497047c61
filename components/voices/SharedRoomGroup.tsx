import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Group, Row, SwitchRow, useSave } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { DEFAULT_VOICE_SETTINGS } from '@/types/voices';

import { OthersClipsSwitch } from './OthersClipsSwitch';

export function SharedRoomGroup() {
  const { t } = useTranslation('voices', { keyPrefix: 'settings' });
  const { settings, voices } = useServices();
  const save = useSave();
  const sharesRoom = useAppStore('settings', (state) => state.sharesRoom);
  const { own, others } = useAppStore('settings', (state) => state.rememberedVoices);
  const [forgetting, setForgetting] = useState(false);
  const { rememberedVoices } = DEFAULT_VOICE_SETTINGS;

  return (
    <>
      <Group title={t('title')}>
        <SwitchRow
          icon="people-outline"
          label={t('shared')}
          hint={t('sharedHint')}
          value={sharesRoom === true}
          onChange={(next) => void save(settings.update(voices.sharingChange(next)))}
        />
        {sharesRoom && <OthersClipsSwitch icon="pulse-outline" />}
        {own.length + others.length > 0 && (
          <Row
            icon="refresh-outline"
            label={t('forget')}
            hint={t('forgetHint')}
            onPress={() => setForgetting(true)}
          />
        )}
      </Group>
      <ConfirmDialog
        visible={forgetting}
        title={t('forgetTitle')}
        message={t('forgetMessage')}
        confirmLabel={t('forgetAction')}
        onConfirm={() => settings.update({ rememberedVoices })}
        onClose={() => setForgetting(false)}
      />
    </>
  );
}
