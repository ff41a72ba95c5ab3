import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ImportScreen(): ReactNode {
  return <Page title="Import">{null}</Page>;
}
