import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { fold } from '../../../core/helpers/text.helper';
import type { User } from '../../../core/schemas/account.schema';
import { useMessages } from '../../context/messages';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAccount } from '../../store/session.thunks';

import { BoundField } from './BoundField';
import { FormCard } from './FormCard';
import { useAccountForm } from './useAccountForm';

type Props = { user: User };

export function DeletionForm({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { toast } = useMessages();
  const word = t('account.deletion.word');
  const form = useAccountForm({
    schema: v.object({
      typed: v.pipe(
        v.string(),
        v.check(typed => fold(typed.trim()) === fold(word), 'wrongWord'),
      ),
    }),
    initial: { typed: '' },
    send: async () => {
      await dispatch(deleteAccount(user.id));
      toast({ text: t('account.deletion.done') });
    },
  });
  return (
    <FormCard form={form} kind="danger" action={t('account.deletion.action')}>
      <BoundField
        form={form}
        name="typed"
        label={t('account.deletion.type', { word })}
        autoCapitalize="characters"
        autoComplete="off"
      />
    </FormCard>
  );
}
