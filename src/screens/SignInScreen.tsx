import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function SignInScreen(): ReactNode {
  return <Page title="SignIn">{null}</Page>;
}
