import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type { View } from 'react-native';

import type { Change } from '../../store/draft/draft.thunks';
import type { Place } from '../../store/draft/problems';

/** A part of the page that the user can be led to. */
export type Spot = { view: View | null; focus: () => void };

/** It never changes, so a row is drawn again only when the row itself does. */
export type Editor = {
  change: (change: Change) => void;
  /** Leads to what was added, or names the limit that it would pass. */
  add: (change: Change, addedId: string) => void;
  /** Says what was deleted, and offers Undo. */
  remove: (change: Change, name: string) => void;
  offerUndo: (text: string, undo: Change) => void;
  /** Settles a flag. The focus stays at its place, and the next flag is the one below. */
  confirm: (change: Change, id: string | undefined) => void;
  goTo: (place: Place) => void;
  spots: Map<string, Spot>;
};

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No DraftPage is mounted above this component');
  return editor;
}

/** The ref of the view that `goTo` shows for an id. It takes the focus unless one of its fields should. */
export function useSpot(
  id: string,
  focusField?: () => void,
): RefObject<View | null> {
  const { spots } = useEditor();
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    spots.set(id, { view, focus: focusField ?? (() => view?.focus()) });
    return () => void spots.delete(id);
  }, [spots, id, focusField]);
  return ref;
}
