import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotion } from '@/hooks/useMotion';
import { palette } from '@/theme/palette';

export function Dots({ count, index }: { count: number; index: number }) {
  const { t } = useTranslation('onboarding');
  const motion = useMotion();
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', { step: index + 1, steps: count })}
      style={{ flexDirection: 'row', gap: 6 }}
    >
      {Array.from({ length: count }, (_, dot) => (
        <Animated.View
          key={dot}
          style={{
            width: dot === index ? 24 : 8,
            height: 8,
            borderRadius: 4,
            backgroundColor: dot === index ? palette.peach : palette.glassSelectedEdge,
            transitionProperty: ['width', 'backgroundColor'],
            transitionDuration: motion ? 200 : 0,
          }}
        />
      ))}
    </View>
  );
}
