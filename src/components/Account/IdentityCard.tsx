import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../core/schemas/account.schema';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { RowCard } from '../RowCard';

type Props = { user: User };

export function IdentityCard({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(user.createdAt, 'dated', useLanguage());
  return (
    <RowCard
      icon={user.authMethod === 'apple' ? 'apple' : 'mail'}
      title={user.email ?? t('account.appleAccount')}
      text={t(`account.since.${user.authMethod}`, { date })}
    />
  );
}
