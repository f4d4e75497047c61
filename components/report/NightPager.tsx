import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui';

interface NightPagerProps {
  previousId: string | null;
  nextId: string | null;
}

/** The other night takes this one's place, so Back still leaves in one tap. */
export function NightPager({ previousId, nextId }: NightPagerProps) {
  const { t } = useTranslation('report', { keyPrefix: 'heading' });
  if (!previousId && !nextId) return null;
  const ways = [
    ['previous', 'chevron-back', previousId],
    ['next', 'chevron-forward', nextId],
  ] as const;

  return (
    <XStack marginLeft={-16} marginRight={-16}>
      {ways.map(([way, icon, id]) => (
        <IconButton
          key={way}
          plain
          repeats
          icon={icon}
          color="periwinkle"
          haptic="select"
          label={t(way)}
          disabled={!id}
          onPress={() => router.replace(`/night/${id}`)}
        />
      ))}
    </XStack>
  );
}
