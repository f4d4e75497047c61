import { TOUCH_TARGET } from '@/theme/metrics';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Strong } from './Text';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress(): void;
}

/** A toggle. A tick takes the icon's place, so that selection does not rest on colour. */
export function Chip({ label, icon, selected, onPress }: ChipProps) {
  const shownIcon = selected ? 'checkmark-circle' : icon;
  return (
    <Touch
      role="checkbox"
      aria-checked={selected}
      aria-label={label}
      haptic="select"
      onPress={onPress}
      style={{ maxWidth: '100%' }}
    >
      <Card
        selected={selected}
        flexDirection="row"
        alignItems="center"
        gap={6}
        minHeight={TOUCH_TARGET}
        paddingVertical="1"
        paddingHorizontal="3"
      >
        {shownIcon && <Icon name={shownIcon} size={18} color={selected ? 'peach' : 'periwinkle'} />}
        <Strong fontSize={13} color={selected ? 'text' : 'textSoft'} flexShrink={1}>
          {label}
        </Strong>
      </Card>
    </Touch>
  );
}
