import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { useStore } from 'react-redux';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { useMessages } from '../../context/messages';
import { useAppDispatch } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft/draft.slice';
import {
  changeDraft,
  growDraft,
  shrinkDraft,
} from '../../store/draft/draft.thunks';
import { locate, type Position } from '../../store/draft/outline';
import type { Place } from '../../store/draft/problems';
import type { RootState } from '../../store/root';

import type { Editor, Spot } from './editor';
import { wordProblem } from './wording';

export type DraftView = Position & {
  /** Where the user was last led. */
  target?: Place;
  editor: Editor;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
};

/** Which day and page of the draft are in view, and the editor that its parts work through. */
export function useDraftView(firstDay: Weekday): DraftView {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [spots] = useState(() => new Map<string, Spot>());
  const [view, setView] = useState<Position & { target?: Place }>({
    day: firstDay,
    page: 0,
  });

  const editor = useMemo((): Editor => {
    const goTo = (place: Place): void => {
      const draft = selectDraft(store.getState());
      if (!draft) return;
      setView(shown => {
        const { day, page } = locate(
          draft,
          place.id ?? '',
          place.day ?? shown.day,
        );
        return { day, page: place.page ?? page, target: { ...place } };
      });
    };
    return {
      spots,
      goTo,
      change: change => dispatch(changeDraft(change)),
      add: (change, id) => {
        const problem = dispatch(growDraft(change));
        if (problem) toast({ text: wordProblem(problem, t) });
        else goTo({ id });
      },
      remove: (change, name) => {
        const undo = dispatch(shrinkDraft(change));
        toast({
          text: t('review.deleted', { name }),
          action: {
            label: t('common.undo'),
            onPress: () => dispatch(changeDraft(undo)),
          },
        });
      },
    };
  }, [dispatch, spots, store, t, toast]);

  useEffect(() => {
    const spot = spots.get(view.target?.id ?? '');
    if (!spot || !contentRef.current) return;
    spot.focus();
    // Measured from under the page's title, whose height is then left above the spot.
    spot.view?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );
  }, [spots, view.target]);

  return { ...view, editor, scrollRef, contentRef };
}
