import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="heading" color="brand">
      {children}
    </AppText>
  );
}
