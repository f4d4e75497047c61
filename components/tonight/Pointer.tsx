import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Caption, Icon, IconButton, Strong, TONES, Touch, type IconName } from '@/components/ui';
import { unbroken } from '@/i18n/formats';

interface PointerProps {
  icon: IconName;
  text: string;
  tone: 'warm' | 'info';
  /** Makes it a button, and lets it be dismissed. */
  action?: { label: string; onPress(): void; onDismiss(): void };
}

/** A notice small enough for several to stand beside Start. */
export function Pointer({ icon, text, tone, action }: PointerProps) {
  const { t } = useTranslation();
  const { ink, fill } = TONES[tone];
  const line = (
    <XStack flexShrink={1} alignItems="center" gap="2" paddingVertical={6} paddingLeft="3">
      <Icon name={icon} size={18} color={ink} />
      <Caption color="textSoft" flexShrink={1}>
        {text}
        {action && <Strong fontSize={13} color={ink}>{` ${unbroken(action.label)}`}</Strong>}
      </Caption>
    </XStack>
  );

  return (
    <XStack borderRadius="field" backgroundColor={fill} paddingRight={action ? 0 : '3'}>
      {action ? (
        <>
          <Touch onPress={action.onPress} style={{ flex: 1 }}>
            {line}
          </Touch>
          <IconButton
            plain
            icon="close"
            color="textSoft"
            label={t('dismiss')}
            onPress={action.onDismiss}
          />
        </>
      ) : (
        line
      )}
    </XStack>
  );
}
