import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function AccountScreen(): ReactNode {
  return <Page title="Account">{null}</Page>;
}
