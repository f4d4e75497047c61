import type { ErrorBoundaryProps } from 'expo-router';

import { ProblemScreen } from '@/components/shell/ProblemScreen';
import { RootStack } from '@/components/shell/RootStack';
import { ToastProvider } from '@/components/ui';

/** A screen that a link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ProblemScreen problem="crash" onAction={() => void retry()} />;
}

export default function RootLayout() {
  return (
    <ToastProvider>
      <RootStack />
    </ToastProvider>
  );
}
