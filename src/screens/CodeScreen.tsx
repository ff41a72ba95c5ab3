import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function CodeScreen(): ReactNode {
  return <Page title="Code">{null}</Page>;
}
