import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharingCall } from '../../hooks/useSharingCall';
import { useSlow } from '../../hooks/useSlow';
import { useAppDispatch } from '../../hooks/useStore';
import { changeShare } from '../../store/share.thunks';
import { Notice } from '../Notice';
import { RowCard } from '../RowCard';
import { Toggle } from '../Toggle';

type Props = { active: boolean; ownerName: string };

export function SharingSwitch({ active, ownerName }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, busy, failure } = useSharingCall();
  const state = active ? 'on' : 'off';
  return (
    <RowCard
      icon="people"
      title={t(`share.${state}.title`)}
      text={t(useSlow(busy) ? 'common.syncing' : `share.${state}.text`)}
      trailing={
        <Toggle
          label={t('share.toggle')}
          on={active}
          onChange={on =>
            run(() =>
              dispatch(
                changeShare(on ? { active: on, ownerName } : { active: on }),
              ),
            )
          }
        />
      }
    >
      {failure && (
        <Notice urgent title={t(`share.${state}.failed`)} text={failure} />
      )}
    </RowCard>
  );
}
