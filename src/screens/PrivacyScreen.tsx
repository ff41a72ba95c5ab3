import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function PrivacyScreen(): ReactNode {
  return <Page title="Privacy">{null}</Page>;
}
