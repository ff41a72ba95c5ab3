import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ReviewScreen(): ReactNode {
  return <Page title="Review">{null}</Page>;
}
