import type { ReactNode } from 'react';

export function ListSettings(): ReactNode {
  return null;
}
