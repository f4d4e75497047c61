import { Stack, useLocalSearchParams } from 'expo-router';

import { ReportScreen } from '@/components/report/ReportScreen';

export default function NightRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* iOS 26 swipes back from anywhere, which would take drags away from the timeline. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ReportScreen key={id} id={id} />
    </>
  );
}
