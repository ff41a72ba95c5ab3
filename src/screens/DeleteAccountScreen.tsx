import type { ReactNode } from 'react';

import { Page } from '../components/Page';

export default function DeleteAccountScreen(): ReactNode {
  return <Page title="DeleteAccount">{null}</Page>;
}
