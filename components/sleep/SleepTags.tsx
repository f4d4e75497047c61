import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { TagDialog } from '@/components/tonight/TagDialog';
import { useFactorNames } from '@/components/tonight/useFactorNames';
import { Caption, Icon, Touch } from '@/components/ui';
import { useTonightTagsQuery } from '@/hooks/queries/useTonightTagsQuery';

/** Those who start by voice never pass Tonight. */
export function SleepTags() {
  const { t } = useTranslation('tonight');
  const [open, setOpen] = useState(false);
  const ids = useTonightTagsQuery().data ?? [];
  const names = useFactorNames(ids);

  return (
    <>
      <Touch
        aria-label={`${t('tag.title')} ${names}`.trim()}
        onPress={() => setOpen(true)}
        style={{ alignSelf: 'center', maxWidth: '100%', marginTop: 8 }}
      >
        <XStack
          alignItems="center"
          gap={6}
          paddingVertical={6}
          paddingHorizontal="3"
          borderWidth={1}
          borderRadius="pill"
          borderColor="glassSelectedEdge"
        >
          <Icon name={names ? 'pricetags' : 'pricetags-outline'} size={16} color="textMuted" />
          <Caption flexShrink={1} numberOfLines={1}>
            {names || t('tag.title')}
          </Caption>
        </XStack>
      </Touch>
      <TagDialog visible={open} savedIds={ids} onClose={() => setOpen(false)} />
    </>
  );
}
