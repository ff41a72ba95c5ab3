import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function RulesScreen(): ReactNode {
  return <Page title="Rules">{null}</Page>;
}
