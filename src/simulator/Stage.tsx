import type { PropsWithChildren, ReactNode } from 'react';

/** On a phone the app stands alone. The browser's twin of this file adds the pretend phone. */
export function Stage({ children }: PropsWithChildren): ReactNode {
  return children;
}
