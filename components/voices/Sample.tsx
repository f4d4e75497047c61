import { useTranslation } from 'react-i18next';

import { ClipPlayer, type ClipPlayerProps } from '@/components/report/ClipPlayer';

/** A clip to hear before saying whose it is. */
export function Sample(props: Pick<ClipPlayerProps, 'clip' | 'name' | 'detail'>) {
  const { t } = useTranslation('voices', { keyPrefix: 'sample' });
  return <ClipPlayer {...props} spoken={(action) => t(action, { name: props.name })} />;
}
