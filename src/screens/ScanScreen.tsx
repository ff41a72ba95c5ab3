import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ScanScreen(): ReactNode {
  return <Page title="Scan">{null}</Page>;
}
