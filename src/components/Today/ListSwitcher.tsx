import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedLists } from '../../store/follows.slice';
import { selectHome } from '../../store/home';
import { Segments } from '../Segments';

const OWN = '';

type Props = { followId?: string };

/** One tap between one's own list and the followed ones. Someone who follows none sees nothing. */
export const ListSwitcher = memo(function ListSwitcher({
  followId = OWN,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lists = useAppSelector(selectFollowedLists);
  const onlyFollows = useAppSelector(selectHome) === 'followed';
  if (lists.length === 0) return null;

  function open(id: string): void {
    if (id === followId) return;
    if (id === OWN && onlyFollows) return navigation.navigate('Import');
    // Each list is a home screen, with nothing behind it.
    navigation.reset({
      routes: [
        id === OWN
          ? { name: 'Today' }
          : { name: 'Followed', params: { followId: id } },
      ],
    });
  }

  return (
    <Segments
      label={t('today.lists.label')}
      value={followId}
      onChange={open}
      options={[
        { value: OWN, label: t(`today.lists.${onlyFollows ? 'add' : 'own'}`) },
        ...lists.map(({ follow }) => ({
          value: follow.id,
          label: follow.ownerName,
        })),
      ]}
    />
  );
});
