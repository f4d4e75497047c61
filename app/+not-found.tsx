import { router } from 'expo-router';

import { ProblemScreen } from '@/components/shell/ProblemScreen';

export default function NotFoundRoute() {
  return <ProblemScreen problem="notFound" onAction={() => router.dismissTo('/')} />;
}
