import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function TablesScreen(): ReactNode {
  return <Page title="Tables">{null}</Page>;
}
