import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ShareScreen(): ReactNode {
  return <Page title="Share">{null}</Page>;
}
