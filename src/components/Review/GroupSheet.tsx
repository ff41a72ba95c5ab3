import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Group, GROUPS } from '../../../core/schemas/basics.schema';

import { ActionSheet } from './ActionSheet';

type Props = {
  name: string;
  onChoose: (group: Group) => void;
  onClose: () => void;
};

export default function GroupSheet({
  name,
  onChoose,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('review.row.group', { name })}
      onClose={onClose}
      actions={GROUPS.map(group => ({
        icon: group,
        title: t(`common.group.${group}`),
        text: t(`review.groupHolds.${group}`),
        run: () => onChoose(group),
      }))}
    />
  );
}
