import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '@/hooks/queries/queryClient';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
