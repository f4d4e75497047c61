import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DialogActions, TextField } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { factorLabel } from '@/i18n/factorNames';
import { tidyFactorName } from '@/services/factorNames';
import { MAX_FACTORS, type FactorDraft, type FactorProblem } from '@/services/factors';
import { MAX_FACTOR_NAME_LENGTH, type Factor } from '@/types/records';
import { attempt } from '@/utils/attempt';

import { EveryNightSwitch } from './EveryNightSwitch';
import { FACTOR_ICONS } from './factorIcons';
import { IconPicker } from './IconPicker';

interface FactorDialogProps {
  visible: boolean;
  /** Null for a new one. The draft is read from it once, so give each opening its own key. */
  factor: Factor | null;
  onClose(): void;
}

function draftOf(factor: Factor | null): Required<FactorDraft> {
  return {
    name: factor ? factorLabel(factor) : '',
    icon: factor?.icon ?? FACTOR_ICONS[0],
    everyNight: factor?.everyNight ?? false,
  };
}

export function FactorDialog({ visible, factor, onClose }: FactorDialogProps) {
  const { t } = useTranslation(['factors', 'common']);
  const { factors } = useServices();
  const original = draftOf(factor);
  const [draft, setDraft] = useState(original);
  const [problem, setProblem] = useState<FactorProblem | 'saveFailed' | null>(null);
  const [status, setStatus] = useState<'editing' | 'saving' | 'leaving'>('editing');
  const changed =
    draft.name !== original.name ||
    draft.icon !== original.icon ||
    draft.everyNight !== original.everyNight;

  async function save(): Promise<void> {
    if (status === 'saving') return;
    setStatus('saving');
    const answered = await attempt(async () => {
      const refusal = await (factor ? factors.edit(factor.id, draft) : factors.add(draft));
      setProblem(refusal);
      if (!refusal) onClose();
    });
    if (!answered) setProblem('saveFailed');
    setStatus('editing');
  }

  if (status === 'leaving') {
    const keepEditing = () => setStatus('editing');
    return (
      <Dialog visible={visible} title={t('discard.title')} onClose={keepEditing}>
        <DialogActions>
          <Button label={t('discard.action')} variant="danger" onPress={onClose} />
          <Button label={t('discard.keep')} variant="text" onPress={keepEditing} />
        </DialogActions>
      </Dialog>
    );
  }

  return (
    <Dialog
      visible={visible}
      title={t(factor ? 'edit' : 'new')}
      onClose={() => (changed ? setStatus('leaving') : onClose())}
    >
      <TextField
        label={t('name')}
        hint={`${[...tidyFactorName(draft.name)].length} / ${MAX_FACTOR_NAME_LENGTH}`}
        placeholder={t('example')}
        value={draft.name}
        onChangeText={(name) => {
          setDraft({ ...draft, name });
          setProblem(null);
        }}
        error={
          problem === 'saveFailed'
            ? t('common:saveFailed')
            : problem &&
              t(`problems.${problem}`, { max: MAX_FACTOR_NAME_LENGTH, limit: MAX_FACTORS })
        }
        autoFocus={!factor}
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      {!factor?.hidden && (
        <EveryNightSwitch
          value={draft.everyNight}
          onChange={(everyNight) => setDraft({ ...draft, everyNight })}
        />
      )}
      <IconPicker value={draft.icon} onChange={(icon) => setDraft({ ...draft, icon })} />
      <DialogActions>
        <Button label={t('common:save')} busy={status === 'saving'} onPress={() => void save()} />
        <Button label={t('common:cancel')} variant="text" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
