import { useMemo } from 'react';

import type { DietList } from '../../core/schemas/list.schema';
import { listOffered } from '../store/draft/draft.slice';
import type { Offer } from '../types/draft.type';
import type { ParsedList } from '../types/parsedList.type';

import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

type OpenReview = {
  withReading: (
    reading: ParsedList,
    source: DietList['source'],
    pages?: number,
  ) => void;
  /** Edits a manual list, or corrects the reading of a locked one. */
  withActiveList: (list: DietList) => void;
  /** A list to be saved as a new one: from an exported file, or a save that was refused. */
  withWholeList: (list: DietList) => void;
};

export function useOpenReview(): OpenReview {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useMemo(() => {
    const open = (offer: Offer): void => {
      dispatch(listOffered(offer));
      // Pages are deleted once read, so there is nothing to go back to.
      if (offer.kind === 'reading' && offer.source === 'photo')
        navigation.replace('Review');
      else navigation.navigate('Review');
    };
    return {
      withReading: (reading, source, pages = 0) =>
        open({ kind: 'reading', reading, source, pages }),
      withActiveList: list => open({ kind: 'activeList', list }),
      withWholeList: list => open({ kind: 'wholeList', list }),
    };
  }, [dispatch, navigation]);
}
