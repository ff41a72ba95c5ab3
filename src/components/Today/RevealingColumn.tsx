import { type ReactNode, type RefObject, useCallback, useRef } from 'react';
import {
  type HostInstance,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { SPACE } from '../../constants/theme';
import { RevealContext } from '../../context/reveal';

function edgesOf(
  view: HostInstance | null | undefined,
): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view?.measureInWindow((_, top, __, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

type Props = {
  /** The scroll view that this column fills. */
  scroll: RefObject<ScrollView | null>;
  children: ReactNode;
};

/** Lets a message under the last row in sight bring itself into view. */
export function RevealingColumn({ scroll, children }: Props): ReactNode {
  const column = useRef<View>(null);
  const reveal = useCallback(
    async (view: View) => {
      const [frame, content, { bottom }] = await Promise.all([
        edgesOf(scroll.current?.getNativeScrollRef()),
        edgesOf(column.current),
        edgesOf(view),
      ]);
      const hidden = bottom - frame.bottom;
      const y = frame.top - content.top + hidden + SPACE.m;
      // The page's header may be scrolling above the column.
      if (hidden > 0)
        column.current?.measure((_, above) =>
          scroll.current?.scrollTo({ y: above + y, animated: false }),
        );
    },
    [scroll],
  );
  return (
    <View ref={column} collapsable={false} style={styles.column}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 12 } });
