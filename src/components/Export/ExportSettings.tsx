import type { ReactNode } from 'react';

export function ExportSettings(): ReactNode {
  return null;
}
