import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Box } from '../Box';
import { Page, type PageProps } from '../Page';

import { DayMeals, type DayMealsProps } from './DayMeals';
import { DaySummary, SUMMARY_WIDTH } from './DaySummary';
import { RevealingColumn } from './RevealingColumn';

type Props = Pick<PageProps, 'title' | 'header' | 'actions'> &
  DayMealsProps & {
    /** Meals fold afresh when it changes. */
    date?: string;
    /** False where nothing is known of what was eaten: the boxes then show no zero. */
    recorded?: boolean;
    /** Above the summary. */
    children?: ReactNode;
    /** Under the meals. */
    after?: ReactNode;
  };

/** A day's summary and meals. It is read-only unless a `DayActionsContext` is around it. */
export function DayPage({
  title,
  header,
  actions,
  date,
  recorded = true,
  children,
  after,
  ...day
}: Props): ReactNode {
  const { isWide } = useLayout();
  const scroll = useRef<ScrollView>(null);
  const summary = (
    <>
      {children}
      {day.plan && (
        <DaySummary
          totals={day.menu.totals}
          size={day.plan.portionSize}
          recorded={recorded}
        />
      )}
    </>
  );
  const meals = (
    <>
      <DayMeals key={date} {...day} />
      {after}
    </>
  );

  return (
    <Page
      title={title}
      header={header}
      actions={actions}
      wide={isWide}
      ownScroll={isWide}
      scrollRef={scroll}
    >
      {isWide ? (
        // Each column scrolls by itself, so the boxes stay in sight of every tick.
        <Box fills horizontal align="stretch" gap="m">
          <ScrollView
            style={styles.summary}
            contentContainerStyle={styles.column}
          >
            {summary}
          </ScrollView>
          <ScrollView
            ref={scroll}
            tabIndex={0}
            style={styles.meals}
            contentContainerStyle={styles.column}
          >
            <RevealingColumn scroll={scroll}>{meals}</RevealingColumn>
          </ScrollView>
        </Box>
      ) : (
        <RevealingColumn scroll={scroll}>
          {summary}
          {meals}
        </RevealingColumn>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, flexShrink: 0, width: SUMMARY_WIDTH },
  meals: { flex: 1 },
  column: { gap: 12, paddingBottom: SPACE.xl },
});
