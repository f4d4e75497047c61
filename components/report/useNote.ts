import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSave } from '@/components/ui';
import { onFrontChange } from '@/hooks/useInFront';
import { useServices } from '@/hooks/useServices';
import type { Night } from '@/types/records';
import { noteLimitAt } from '@/utils/noteLimit';

import { useDraft } from './useDraft';

const PAUSE_MS = 800;

/** Cuts what is too much from the end of the insertion, never from the text that follows it. */
function withinLimit(before: string[], typed: string[]): string {
  const excess = Math.max(0, typed.length - noteLimitAt(before.length));
  const insertedUntil =
    1 + typed.findLastIndex((character, index) => character !== before.at(index - typed.length));
  return [...typed.slice(0, insertedUntil - excess), ...typed.slice(insertedUntil)].join('');
}

/** A note that saves itself when typing pauses, and when the field, screen or app is left. */
export function useNote(night: Night) {
  const { nights } = useServices();
  const save = useSave();
  const { value: text, set: setText, release } = useDraft(night.note);
  const [status, setStatus] = useState<'idle' | 'saved' | 'failed'>('idle');
  const unsaved = useRef<string | null>(null);

  async function flush(): Promise<void> {
    const note = unsaved.current;
    if (note === null) return;
    const saved = await save(nights.setNote(night.id, note));
    if (!saved) return setStatus('failed');
    if (unsaved.current !== note) return;
    unsaved.current = null;
    setStatus('saved');
    await release(note);
  }
  const flushNow = useEffectEvent(() => void flush());

  useEffect(() => {
    const timer = setTimeout(() => flushNow(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    const unsubscribe = onFrontChange(() => flushNow());
    return () => {
      unsubscribe();
      flushNow();
    };
  }, []);

  function edit(typed: string): void {
    unsaved.current = withinLimit([...text], [...typed]);
    setText(unsaved.current);
    if (status === 'saved') setStatus('idle');
  }

  return { text, status, edit, flush };
}
