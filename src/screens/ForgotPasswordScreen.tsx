import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function ForgotPasswordScreen(): ReactNode {
  return <Page title="ForgotPassword">{null}</Page>;
}
