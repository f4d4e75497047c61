import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { useFormats } from '@/hooks/useFormats';
import { fonts } from '@/theme/fonts';
import { radii } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import {
  digitsIn,
  faceOf,
  isMistyped,
  stepped,
  timeOn,
  type ClockFace,
  type ClockField,
} from './clockFace';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Segments } from './Segments';
import { Title } from './Text';

const PERIODS = ['am', 'pm'] as const;

interface DigitsProps {
  field: ClockField;
  face: ClockFace;
  onChange(face: ClockFace): void;
}

function Digits({ field, face, onChange }: DigitsProps) {
  const { t } = useTranslation();
  const arrow = (way: 'up' | 'down') => (
    <IconButton
      plain
      repeats
      icon={`chevron-${way}`}
      color="periwinkle"
      haptic="select"
      label={t(`timePicker.${field}.${way}`)}
      onPress={() => onChange(stepped(face, field, way === 'up' ? 1 : -1))}
      style={styles.arrow}
    />
  );
  return (
    <YStack flex={1}>
      {arrow('up')}
      <TextInput
        aria-label={t(`timePicker.${field}.label`)}
        value={face[field]}
        onChangeText={(typed) => onChange({ ...face, [field]: digitsIn(typed) })}
        inputMode="numeric"
        keyboardAppearance="dark"
        maxLength={2}
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        selectionColor={palette.blueBright}
        style={styles.digits}
      />
      {arrow('down')}
    </YStack>
  );
}

interface TimePickerProps {
  /** HH:mm. It is read once, when the picker appears. */
  initial: string;
  /** Null while the digits are not a time. */
  onChange(time: string | null): void;
  /** The user tried to save, so a time that is only unfinished gets its error too. */
  submitted?: boolean;
}

export function TimePicker({ initial, onChange, submitted }: TimePickerProps) {
  const { t } = useTranslation();
  const { uses24hourClock } = useFormats();
  const [face, setFace] = useState(() => faceOf(initial, uses24hourClock));

  function change(next: ClockFace): void {
    setFace(next);
    onChange(timeOn(next));
  }

  return (
    <YStack>
      <XStack alignSelf="center" alignItems="center" gap="3" width="100%" maxWidth={250}>
        <XStack flex={1} alignItems="center" gap={6}>
          <Digits field="hour" face={face} onChange={change} />
          <Title aria-hidden>:</Title>
          <Digits field="minute" face={face} onChange={change} />
        </XStack>
        {face.period && (
          <Segments
            upright
            label={t('timePicker.period')}
            choices={PERIODS.map((value) => ({ value, label: t(`format.${value}`) }))}
            value={face.period}
            onChange={(period) => change({ ...face, period })}
          />
        )}
      </XStack>
      {(submitted ? timeOn(face) === null : isMistyped(face)) && (
        <ErrorText>
          {t('timePicker.invalid', face.period ? { from: 1, to: 12 } : { from: 0, to: 23 })}
        </ErrorText>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center' },
  digits: {
    width: '100%',
    height: 68,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: palette.glassSelectedEdge,
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: fonts.display.family,
    fontSize: 36,
    textAlign: 'center',
  },
});
