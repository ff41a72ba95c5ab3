import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function HistoryScreen(): ReactNode {
  return <Page title="History">{null}</Page>;
}
