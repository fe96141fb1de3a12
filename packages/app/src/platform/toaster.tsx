import type { ReactNode } from 'react';

/** On a phone the system draws toasts. */
export function Toaster(): ReactNode {
  return null;
}
