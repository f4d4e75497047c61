import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { haptics, useToast } from '@/components/ui';
import type { JobOptions } from '@/services/transfer/job';
import { problemOf } from '@/services/transfer/problems';

type TaskName = 'backup' | 'restore' | 'csv' | 'summary';

type TaskState =
  | { status: 'idle' }
  | { status: 'working'; title: string; progress: number; cancel(): void }
  | { status: 'done' | 'failed'; title: string; message: string };

export type FileTask = ReturnType<typeof useFileTask>;

/** Runs one save or restore at a time, and words how it is going. */
export function useFileTask() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const toast = useToast();
  const [state, setState] = useState<TaskState>({ status: 'idle' });
  const dismiss = () => setState({ status: 'idle' });

  function finish(name: TaskName, status: 'done' | 'failed', message: string): void {
    const title = t(`${name}.${status}`);
    setState({ status, title, message });
    // The work goes on after the user leaves, so its outcome follows them.
    if (!navigation.isFocused()) toast(`${title}. ${message}`, status);
  }

  /** `work` resolves with a sentence about what it did. */
  async function run(name: TaskName, work: (options: JobOptions) => Promise<string>) {
    const controller = new AbortController();
    const title = t(`${name}.working`);
    const onProgress = (progress: number) =>
      setState({ status: 'working', title, progress, cancel: () => controller.abort() });
    onProgress(0);
    try {
      finish(name, 'done', await work({ onProgress, signal: controller.signal }));
      haptics.success();
    } catch (error) {
      const problem = problemOf(error);
      if (problem === 'cancelled') return dismiss();
      console.warn(error);
      finish(name, 'failed', t(`problems.${problem}`));
    }
  }

  return { state, busy: state.status === 'working', run, dismiss };
}
