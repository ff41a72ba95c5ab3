import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function RestoreScreen(): ReactNode {
  return <Page title="Restore">{null}</Page>;
}
