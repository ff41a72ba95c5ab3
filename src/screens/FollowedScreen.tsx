import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { LiveFollow } from '../components/Share/LiveFollow';
import { NoList } from '../components/Today/NoList';
import { useAppSelector } from '../hooks/useStore';
import {
  selectFollowedLists,
  selectFollowsKnown,
} from '../store/follows.slice';
import type { ScreenProps } from '../types/routes.type';

export default function FollowedScreen({
  navigation,
  route,
}: ScreenProps<'Followed'>): ReactNode {
  const lists = useAppSelector(selectFollowedLists);
  const list =
    lists.find(({ follow }) => follow.id === route.params?.followId) ??
    lists[0];
  const followsNobody = useAppSelector(selectFollowsKnown) && !list;

  useFocusEffect(
    useCallback(() => {
      if (followsNobody) navigation.replace('Code');
    }, [followsNobody, navigation]),
  );

  return list ? (
    <LiveFollow key={list.follow.id} {...list} />
  ) : (
    <NoList certain={false} />
  );
}
