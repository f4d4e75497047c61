import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { isWeb } from 'tamagui';

import { Button, ConfirmDialog, Section, TextField } from '@/components/ui';
import type { Night } from '@/types/records';
import { noteLimitAt } from '@/utils/noteLimit';

import { useNote } from './useNote';

/** A phone's field grows with its text by itself, and a browser's has to be told. */
const GROWING = { fieldSizing: 'content' } as TextStyle;

export function NightNote({ night }: { night: Night }) {
  const { t } = useTranslation(['report', 'common']);
  const { text, status, edit, flush } = useNote(night);
  const failed = status === 'failed';
  const length = [...text].length;
  const limit = noteLimitAt(length);
  const count = `${length} / ${limit}`;

  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const confirmedExit = useRef<NavigationAction | null>(null);
  usePreventRemove(failed, ({ data }) => setLeaving(data.action));

  return (
    <Section>
      <TextField
        multiline
        // The field grows, and the page scrolls to keep its caret above the keyboard.
        scrollEnabled={false}
        style={isWeb && GROWING}
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        hint={status === 'saved' ? `${t('note.saved')} · ${count}` : count}
        error={failed ? t('note.failed') : null}
        // The system counts an emoji as two characters.
        maxLength={text.length + 2 * (limit - length)}
        value={text}
        onChangeText={edit}
        onBlur={() => void flush()}
      />
      {failed && (
        <Button
          compact
          variant="secondary"
          label={t('common:tryAgain')}
          onPress={() => void flush()}
        />
      )}
      <ConfirmDialog
        danger
        visible={leaving !== null}
        title={t('note.leave.title')}
        message={t('note.leave.message')}
        confirmLabel={t('note.leave.confirm')}
        onConfirm={() => (confirmedExit.current = leaving)}
        onHidden={() => confirmedExit.current && navigation.dispatch(confirmedExit.current)}
        onClose={() => setLeaving(null)}
      />
    </Section>
  );
}
