import {
  type RefObject,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { useStore } from 'react-redux';

import { weekdayOf } from '../../../core/helpers/calendar.helper';
import { SPACE } from '../../constants/theme';
import { useMessages } from '../../context/messages';
import { useAppDispatch } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { selectDraft } from '../../store/draft/draft.slice';
import {
  changeDraft,
  growDraft,
  shrinkDraft,
} from '../../store/draft/draft.thunks';
import { locate, type Position } from '../../store/draft/outline';
import type { Place } from '../../store/draft/problems';
import type { RootState } from '../../store/root';
import type { Draft } from '../../types/draft.type';

import type { Editor, Spot } from './editor';
import { wordProblem } from './wording';

/** `inView` is a place that the user is already looking at. */
type Target = Place & { inView?: boolean };

export type DraftView = Position & {
  draft: Draft;
  /** Where the user was last led. */
  target?: Target;
  editor: Editor;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
};

/** Which day and page of the draft are in view, and the editor that its parts work through. */
export function useDraftView(latest: Draft): DraftView {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [spots] = useState(() => new Map<string, Spot>());
  const [wanted, setView] = useState<Position & { target?: Target }>({
    day: latest.base ? weekdayOf(selectToday(store.getState())) : 1,
    page: 0,
  });

  // A field shows its own keystroke at once; the recount, flags and totals follow right after.
  const draft = useDeferredValue(latest);
  const view = useDeferredValue(wanted);

  // Once the list is saved or discarded, its Undo would do nothing.
  const withdrawUndo = useRef<() => void>(null);
  useEffect(() => () => withdrawUndo.current?.(), []);

  const editor = useMemo((): Editor => {
    const goTo = (place: Target): void => {
      const changed = selectDraft(store.getState());
      if (!changed) return;
      setView(shown => {
        const { day, page } = locate(
          changed,
          place.id ?? '',
          place.day ?? shown.day,
        );
        return { day, page: place.page ?? page, target: { ...place } };
      });
    };
    const offerUndo: Editor['offerUndo'] = (text, undo) => {
      const onPress = (): void => dispatch(changeDraft(undo));
      withdrawUndo.current = toast({
        text,
        action: { label: t('common.undo'), onPress },
      });
    };
    return {
      spots,
      goTo,
      change: change => dispatch(changeDraft(change)),
      confirm: (change, id) => {
        dispatch(changeDraft(change));
        goTo({ id, inView: true });
      },
      add: (change, id) => {
        const problem = dispatch(growDraft(change));
        if (problem) toast({ text: wordProblem(problem, t) });
        else goTo({ id });
      },
      offerUndo,
      remove: (change, name) =>
        offerUndo(t('review.deleted', { name }), dispatch(shrinkDraft(change))),
    };
  }, [dispatch, spots, store, t, toast]);

  useEffect(() => {
    const spot = spots.get(view.target?.id ?? '');
    const content = contentRef.current;
    if (!spot || !content) return;
    if (view.target?.inView) return spot.view?.focus();
    spot.focus();
    content.measure((_, top) =>
      spot.view?.measureLayout(content, (__, y) =>
        scrollRef.current?.scrollTo({ y: top + y - SPACE.xl, animated: false }),
      ),
    );
  }, [spots, view.target]);

  return { ...view, draft, editor, scrollRef, contentRef };
}
