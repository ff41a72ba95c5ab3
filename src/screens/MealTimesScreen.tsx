import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function MealTimesScreen(): ReactNode {
  return <Page title="MealTimes">{null}</Page>;
}
