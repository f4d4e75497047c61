import type { ReactNode } from 'react';

import { Card } from './Card';
import { Overline } from './Text';

export function TitledCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Overline role="heading" aria-level={2}>
        {title}
      </Overline>
      {children}
    </Card>
  );
}
