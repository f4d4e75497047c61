import { useTranslation } from 'react-i18next';

import { Moon, Screen } from '@/components/ui';

export default function TonightRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.tonight')}>
      <Moon size={240} />
    </Screen>
  );
}
