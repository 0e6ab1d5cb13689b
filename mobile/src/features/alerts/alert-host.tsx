import type { ReactNode } from 'react';

/** Mounted once above every screen, signed in or not. */
export function AlertHost(): ReactNode {
  return null;
}
