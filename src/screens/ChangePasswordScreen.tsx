import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ChangePasswordScreen(): ReactNode {
  return <Page title="ChangePassword">{null}</Page>;
}
