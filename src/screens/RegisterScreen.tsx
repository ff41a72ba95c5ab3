import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function RegisterScreen(): ReactNode {
  return <Page title="Register">{null}</Page>;
}
