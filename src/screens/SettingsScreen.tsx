import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function SettingsScreen(): ReactNode {
  return <Page title="Settings">{null}</Page>;
}
