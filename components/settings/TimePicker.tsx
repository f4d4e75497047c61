import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { IconButton, Segments, Title } from '@/components/ui';
import { fonts } from '@/theme/fonts';
import { radii } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { stepped, type ClockFace, type ClockField } from './clockFace';

const PERIODS = ['am', 'pm'] as const;

interface TimePickerProps {
  face: ClockFace;
  onChange(face: ClockFace): void;
}

function Digits({ field, face, onChange }: TimePickerProps & { field: ClockField }) {
  const { t } = useTranslation('settings');
  const arrow = (way: 'up' | 'down') => (
    <IconButton
      plain
      icon={`chevron-${way}`}
      color="periwinkle"
      haptic="select"
      label={t(`wake.${field}.${way}`)}
      onPress={() => onChange(stepped(face, field, way === 'up' ? 1 : -1))}
      style={styles.arrow}
    />
  );
  return (
    <YStack width={96}>
      {arrow('up')}
      <TextInput
        aria-label={t(`wake.${field}.label`)}
        value={face[field]}
        onChangeText={(typed) => onChange({ ...face, [field]: typed.replace(/\D/g, '') })}
        inputMode="numeric"
        keyboardAppearance="dark"
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        selectionColor={palette.blueBright}
        style={styles.digits}
      />
      {arrow('down')}
    </YStack>
  );
}

export function TimePicker(props: TimePickerProps) {
  const { face, onChange } = props;
  const { t } = useTranslation(['settings', 'common']);
  return (
    <YStack alignSelf="center" gap="2">
      <XStack alignItems="center" gap="2">
        <Digits field="hour" {...props} />
        <Title aria-hidden>:</Title>
        <Digits field="minute" {...props} />
      </XStack>
      {face.period && (
        <Segments
          label={t('wake.period')}
          choices={PERIODS.map((value) => ({ value, label: t(`common:format.${value}`) }))}
          value={face.period}
          onChange={(period) => onChange({ ...face, period })}
        />
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center' },
  digits: {
    height: 76,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: palette.glassSelectedEdge,
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: fonts.display.family,
    fontSize: 40,
    textAlign: 'center',
  },
});
