import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function FollowedScreen(): ReactNode {
  return <Page title="Followed">{null}</Page>;
}
