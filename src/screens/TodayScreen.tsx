import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function TodayScreen(): ReactNode {
  return <Page title="Today">{null}</Page>;
}
