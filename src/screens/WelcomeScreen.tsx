import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function WelcomeScreen(): ReactNode {
  return <Page title="Welcome">{null}</Page>;
}
