import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { NoList } from '../components/Today/NoList';
import { OwnDay } from '../components/Today/OwnDay';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useStore';
import { selectHome } from '../store/home';

export default function TodayScreen(): ReactNode {
  const navigation = useAppNavigation();
  const home = useAppSelector(selectHome);

  // For someone who only follows, every way home leads to the followed list.
  useFocusEffect(
    useCallback(() => {
      if (home === 'followed') navigation.replace('Followed');
    }, [home, navigation]),
  );

  return home === 'own' ? <OwnDay /> : <NoList certain={home === 'nothing'} />;
}
