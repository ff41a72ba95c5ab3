import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import { Segments } from '../Segments';

type Props = { group?: Group; onChange: (group: Group) => void };

export const GroupTabs = memo(function GroupTabs({
  group,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('tables.groups')}
      options={GROUPS.map(value => ({
        value,
        label: t(`common.group.${value}`),
      }))}
      value={group ?? null}
      onChange={onChange}
    />
  );
});
