import { router } from 'expo-router';
import { styled, XStack } from 'tamagui';

import { Caption, Icon, Strong, Touch, type IconName } from '@/components/ui';
import { TOUCH_TARGET } from '@/theme/metrics';

export const StripFrame = styled(XStack, {
  alignItems: 'center',
  gap: '2',
  minHeight: TOUCH_TARGET,
  paddingVertical: '1',
  paddingHorizontal: '3',
  borderRadius: 'tile',
  backgroundColor: 'blueTint',
});

export const StripText = styled(Strong, { fontSize: 13, lineHeight: 1.35 });

export const openTrials = () => router.navigate('/trials');

interface TrialStripProps {
  icon: IconName;
  text: string;
  aside?: string;
  spoken?: string;
  testID: string;
}

/** One line about the trial on another screen, which leads to it. */
export function TrialStrip({ icon, text, aside, spoken, testID }: TrialStripProps) {
  return (
    <Touch testID={testID} aria-label={spoken ?? text} onPress={openTrials}>
      <StripFrame>
        <Icon name={icon} size={18} color="peach" />
        <StripText flex={1}>{text}</StripText>
        {aside ? (
          <Caption color="textSoft" maxFontSizeMultiplier={1.2}>
            {aside}
          </Caption>
        ) : (
          <Icon name="chevron-forward" size={16} color="textSoft" />
        )}
      </StripFrame>
    </Touch>
  );
}
