import Ionicons from '@expo/vector-icons/Ionicons';

import { palette, type ColorName } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever holds an icon carries the name that a screen reader speaks. */
export function Icon({ name, size = 20, color = 'textSoft' }: IconProps) {
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}

function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** A stored icon name may come from the backup of another release. */
export function factorIcon(name: string): IconName {
  return isIconName(name) ? name : 'pricetag-outline';
}
