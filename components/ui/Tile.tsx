import { styled, XStack } from 'tamagui';

import type { ColorName } from '@/theme/palette';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Heading, Overline } from './Text';

interface TileProps {
  icon: IconName;
  value: string;
  label: string;
  color?: ColorName;
  testID?: string;
}

/** Lays tiles out in two columns. */
export const TileGrid = styled(XStack, { flexWrap: 'wrap', gap: '3' });

export function Tile({ icon, value, label, color = 'periwinkle', testID }: TileProps) {
  return (
    <Card
      testID={testID}
      flexGrow={1}
      flexBasis="40%"
      alignItems="center"
      gap="1"
      paddingHorizontal="1"
      borderRadius="tile"
    >
      <Icon name={icon} color={color} />
      <Heading textAlign="center">{value}</Heading>
      <Overline textAlign="center" letterSpacing={1} paddingHorizontal="1">
        {label}
      </Overline>
    </Card>
  );
}
