import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { haptics, Icon, Overline } from '@/components/ui';
import { palette } from '@/theme/palette';

const BAR_HEIGHT = 62;

const TABS = [
  { route: 'index', name: 'tonight', icon: 'moon' },
  { route: 'history', name: 'history', icon: 'calendar' },
  { route: 'insights', name: 'insights', icon: 'bulb' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

const inkOf = (focused: boolean) => (focused ? 'peach' : 'textMuted');

export function MainTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.select }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          position: 'absolute',
          height: BAR_HEIGHT + bottom,
          paddingTop: 3,
          backgroundColor: palette.tabBar,
          borderTopColor: palette.glassEdge,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={22} color={inkOf(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <Overline
                color={inkOf(focused)}
                letterSpacing={0.8}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {t(`tabs.${name}`)}
              </Overline>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
