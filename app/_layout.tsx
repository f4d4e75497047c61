import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';

import { ProblemScreen } from '@/components/shell/ProblemScreen';
import { RootStack } from '@/components/shell/RootStack';
import { ToastProvider } from '@/components/ui';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();
  function tryAgain(): void {
    // A kept answer may be what the screen failed on.
    queryClient.clear();
    void retry();
  }
  return <ProblemScreen problem="crash" onAction={tryAgain} />;
}

export default function RootLayout() {
  return (
    <ToastProvider>
      <RootStack />
    </ToastProvider>
  );
}
