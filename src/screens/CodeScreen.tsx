import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/Page';
import { JoinForm } from '../components/Share/JoinForm';
import type { ScreenProps } from '../types/routes.type';

export default function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('share.entry.title')}>
      <JoinForm linked={route.params?.code} />
    </Page>
  );
}
