import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import type { FollowedList } from '../../store/follows.slice';
import { watchFollow } from '../../store/follows.thunks';
import type { LiveStatus } from '../../store/sync/keepLive';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Page } from '../Page';
import { HomeHeader } from '../Today/HomeHeader';
import { ListSwitcher } from '../Today/ListSwitcher';

import { FollowSettings } from './FollowSettings';
import { FollowedDay } from './FollowedDay';
import { Freshness } from './Freshness';

const ICONS = { ended: 'lock', noList: 'list', unseen: 'offline' } as const;

function whyEmpty(
  { follow, view }: FollowedList,
  status: LiveStatus,
): keyof typeof ICONS | null {
  if (!follow.active) return 'ended';
  if (view) return 'noList';
  return status === 'unreachable' ? 'unseen' : null;
}

/** A followed list, kept live for as long as it is mounted. */
export function LiveFollow({ follow, view }: FollowedList): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LiveStatus>('connecting');
  useEffect(
    () => dispatch(watchFollow(follow.id, setStatus)),
    [dispatch, follow.id],
  );

  if (view?.list)
    return <FollowedDay follow={follow} view={view} live={status === 'live'} />;

  const name = follow.ownerName;
  const reason = whyEmpty({ follow, view }, status);
  return (
    <Page title={name} header={<HomeHeader following title={name} />}>
      <ListSwitcher followId={follow.id} />
      {view && <Freshness followId={follow.id} live={status === 'live'} />}
      {reason ? (
        <>
          <EmptyState
            icon={ICONS[reason]}
            title={t(`share.${reason}.title`)}
            text={t(`share.${reason}.text`, { name })}
          />
          <FollowSettings follow={follow} />
        </>
      ) : (
        <Loading />
      )}
    </Page>
  );
}
