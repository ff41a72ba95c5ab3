import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Share } from '../../core/schemas/share.schema';
import { AppText } from '../components/AppText';
import { Loading } from '../components/Loading';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { RowCard } from '../components/RowCard';
import { CodeCard } from '../components/Share/CodeCard';
import { Followers } from '../components/Share/Followers';
import { OwnerNameForm } from '../components/Share/OwnerNameForm';
import { SharingSwitch } from '../components/Share/SharingSwitch';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectFollowsLoaded, selectShare } from '../store/follows.slice';
import { watchShare } from '../store/share.thunks';

function Controls({ active, code, ownerName, followers }: Share): ReactNode {
  if (code === null || ownerName === null)
    return <OwnerNameForm current={null} />;
  return (
    <>
      <SharingSwitch active={active} ownerName={ownerName} />
      {active && <CodeCard code={code} />}
      <Followers followers={followers} />
      {active && <OwnerNameForm current={ownerName} />}
    </>
  );
}

export default function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const share = useAppSelector(selectShare);
  const loaded = useAppSelector(selectFollowsLoaded);
  const [reached, setReached] = useState(true);
  useEffect(
    () => (loaded ? dispatch(watchShare(setReached)) : undefined),
    [dispatch, loaded],
  );

  return (
    <Page title={t('share.title')}>
      {!reached && (
        <Notice
          icon="offline"
          text={t(share ? 'share.lastCopy' : 'share.noCopy')}
        />
      )}
      {share?.code === null && (
        <AppText tone="muted">{t('share.intro')}</AppText>
      )}
      {share ? <Controls {...share} /> : reached && <Loading />}
      <RowCard icon="show" title={t('share.sees.title')}>
        <AppText>{t('share.sees.text')}</AppText>
      </RowCard>
      <RowCard icon="privacy" title={t('share.hidden.title')}>
        <AppText>{t('share.hidden.text')}</AppText>
      </RowCard>
    </Page>
  );
}
