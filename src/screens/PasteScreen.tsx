import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function PasteScreen(): ReactNode {
  return <Page title="Paste">{null}</Page>;
}
