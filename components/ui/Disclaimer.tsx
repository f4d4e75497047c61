import { useTranslation } from 'react-i18next';

import { Caption } from './Text';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Caption textAlign="center" paddingHorizontal="2" paddingTop="3">
      {t('disclaimer')}
    </Caption>
  );
}
