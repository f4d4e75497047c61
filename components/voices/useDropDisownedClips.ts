import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

/** Clips that are not the user's go only when the Report is left, so that a slip can be undone. */
export function useDropDisownedClips(nightId: string): void {
  const { voices } = useServices();
  useFocusEffect(
    useCallback(
      () => () => void attempt(() => voices.dropUnwantedClips(nightId)),
      [voices, nightId],
    ),
  );
}
