import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ManualScreen(): ReactNode {
  return <Page title="Manual">{null}</Page>;
}
