import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Share } from '../../../core/schemas/share.schema';
import { useMessages } from '../../context/messages';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { removeFollower } from '../../store/share.thunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RowCard } from '../RowCard';

import { ConfirmCall } from './ConfirmCall';

type Props = Pick<Share, 'followers'>;

export function Followers({ followers }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { toast } = useMessages();
  const { isCramped } = useLayout();
  const [removing, setRemoving] = useState<{ id: string; name: string }>();

  return (
    <>
      <AppText variant="heading" level={2}>
        {t('share.followers.title')}
      </AppText>
      {followers.length === 0 && (
        <AppText tone="muted">{t('share.followers.none')}</AppText>
      )}
      {followers.map(({ id, name, createdAt }) => {
        const remove = (
          <Button
            pill
            kind="outline"
            label={t('share.remove.action')}
            aria-label={t('share.remove.named', { name })}
            onPress={() => setRemoving({ id, name })}
          />
        );
        return (
          <RowCard
            key={id}
            icon="account"
            title={name}
            text={t('share.followers.since', {
              date: formatDate(createdAt, 'dated', language),
            })}
            trailing={!isCramped && remove}
          >
            {isCramped && remove}
          </RowCard>
        );
      })}
      {removing && (
        <ConfirmCall
          destructive
          title={t('share.remove.title', { name: removing.name })}
          text={t('share.remove.text')}
          action={t('share.remove.action')}
          call={async () => {
            await dispatch(removeFollower(removing.id));
            toast({ text: t('share.remove.done', { name: removing.name }) });
          }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
