import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Body, Screen, Section } from '@/components/ui';

import { TextCard } from './TextCard';

const IPHONE = {
  name: 'iphone',
  ways: [
    ['siri', 'mic-outline'],
    ['controlCenter', 'toggle-outline'],
    ['iphoneWidget', 'grid-outline'],
    ['liveActivity', 'lock-closed-outline'],
  ],
} as const;

const ANDROID = {
  name: 'android',
  ways: [
    ['tile', 'toggle-outline'],
    ['appIcon', 'apps-outline'],
    ['androidWidget', 'grid-outline'],
    ['notification', 'lock-closed-outline'],
  ],
} as const;

const PHONES = Platform.select({ ios: [IPHONE], android: [ANDROID], default: [IPHONE, ANDROID] });

/** How to start, stop and see the score from outside the app. */
export function ShortcutsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'shortcuts' });
  return (
    <Screen back title={t('title')}>
      <Body paddingHorizontal="2">{t('intro')}</Body>
      {PHONES.map(({ name, ways }) => (
        <Section key={name} title={t(name)}>
          {ways.map(([way, icon]) => (
            <TextCard key={way} icon={icon} title={t(`${way}.title`)} text={t(`${way}.text`)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
