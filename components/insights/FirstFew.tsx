import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

const AT_ONCE = 12;

interface FirstFewProps<Item> {
  of: Item[];
  children(shown: Item[]): ReactNode;
}

/** Keeps the tab quick with hundreds of factors. */
export function FirstFew<Item>({ of: items, children }: FirstFewProps<Item>) {
  const { t } = useTranslation('insights');
  const [count, setCount] = useState(AT_ONCE);
  if (items.length === 0) return null;
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button variant="text" label={t('showMore')} onPress={() => setCount(count + AT_ONCE)} />
      )}
    </>
  );
}
