import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function HistoryDayScreen(): ReactNode {
  return <Page title="HistoryDay">{null}</Page>;
}
