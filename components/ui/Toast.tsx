import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { attempt } from '@/utils/attempt';

import { Notice } from './Notice';

const SHOWN_MS = 7000;

type Outcome = 'done' | 'failed';
type ShowToast = (message: string, outcome?: Outcome) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; outcome: Outcome } | null>(null);
  const show = useCallback<ShowToast>(
    (message, outcome = 'done') => setToast({ message, outcome }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <YStack
          position="absolute"
          top={top + 12}
          left={16}
          right={16}
          borderRadius="tile"
          borderWidth={1}
          borderColor="glassEdge"
          backgroundColor="raised"
        >
          <Notice
            urgent
            icon={toast.outcome === 'done' ? 'checkmark-circle' : 'alert-circle'}
            tone={toast.outcome === 'done' ? 'info' : 'heavy'}
            message={toast.message}
            onDismiss={() => setToast(null)}
          />
        </YStack>
      )}
    </ToastContext>
  );
}

/** Shows a passing message above every screen. An open dialog covers it: use `ErrorText` there. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('Screens must be rendered inside ToastProvider.');
  return show;
}

/** Waits for a save, tells the user if it failed, and resolves with whether it succeeded. */
export function useSave(): (saving: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const show = useToast();
  return useCallback(
    async (saving) => {
      const saved = await attempt(() => saving);
      if (!saved) show(t('saveFailed'), 'failed');
      return saved;
    },
    [show, t],
  );
}
