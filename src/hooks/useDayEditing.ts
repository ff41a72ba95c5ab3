import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { isOpenFor } from '../../core/edits/openDay';
import { formatDecimal } from '../../core/helpers/decimal.helper';
import { factsOf } from '../../core/rules/row';
import type { RowRecord } from '../../core/schemas/day.schema';
import type { Blocked, DayActions } from '../context/dayActions';
import { useMessages } from '../context/messages';
import { nameOfRows } from '../helpers/foodLines.helper';
import { isEaten, notesFor, type Plate } from '../helpers/plates.helper';
import { whyRefused } from '../helpers/refusal.helper';
import { selectToday } from '../store/clock.slice';
import { submitEdit, submitEdits } from '../store/edit.thunks';
import type { RootState } from '../store/root';
import { selectMenu } from '../store/selectors';

import { useLanguage } from './useLanguage';
import { useAppDispatch, useAppSelector } from './useStore';

export type Swapping = { date: string; record: RowRecord; notes: string[] };

type DayEditing = { actions: DayActions; blocked: Blocked | undefined };

/** What the rows of one's own day can do, and what the last tap could not. */
export function useDayEditing(
  date: string,
  onSwap: (swapping: Swapping) => void,
): DayEditing {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { announce, toast } = useMessages();
  const canTick = isOpenFor('tick', date, useAppSelector(selectToday));
  const [last, setLast] = useState<{ date: string; blocked: Blocked }>();

  const actions = useMemo((): DayActions => {
    function totalsOf(plates: Plate[]): string {
      const { totals } = selectMenu(store.getState(), date);
      const rows = plates.flatMap(plate => plate.records);
      return [...new Set(rows.map(row => row.group))]
        .map(group =>
          t('today.said.total', {
            group: t(`common.group.${group}`),
            eaten: formatDecimal(totals[group].eaten, language),
            allowed: formatDecimal(totals[group].allowed, language),
          }),
        )
        .join(' ');
    }

    function report(blocked: Blocked, done: string): void {
      const refusals = blocked.refused.map(({ plate, refusal }) =>
        t('today.said.blocked', {
          name: nameOfRows(plate.records, language),
          why: whyRefused(refusal, t, language),
        }),
      );
      setLast(refusals.length > 0 ? { date, blocked } : undefined);
      announce([done, ...refusals].join(' ').trim());
    }

    function setEaten(at: string, plates: Plate[], eaten: boolean): void {
      const changing = plates.filter(plate => isEaten(plate) !== eaten);
      const refusals = dispatch(
        submitEdits(
          changing.map(({ records }) => ({
            kind: 'tick',
            date,
            rows: records.map(factsOf),
            eaten,
          })),
        ),
      );
      const counted = changing.filter((_, position) => !refusals[position]);
      const refused = changing.flatMap((plate, position) => {
        const refusal = refusals[position];
        return refusal ? { plate, refusal } : [];
      });
      const done = t(eaten ? 'today.said.ticked' : 'today.said.unticked', {
        name: nameOfRows(
          counted.flatMap(plate => plate.records),
          language,
        ),
        totals: totalsOf(counted),
      });
      report({ at, refused }, counted.length > 0 ? done : '');
    }

    return {
      canTick,
      setEaten,
      pick: (choiceId, option, name) => {
        const refusal = dispatch(
          submitEdit({ kind: 'pick', date, choiceId, option }),
        );
        setLast(undefined);
        if (refusal) toast({ text: whyRefused(refusal, t, language) });
        else announce(t('today.said.picked', { name }));
      },
      swap: record => {
        const menu = selectMenu(store.getState(), date);
        setLast(undefined);
        onSwap({ date, record, notes: notesFor(menu, record) });
      },
      undo: (plate, record) => {
        if (!record.swap) return;
        const row = factsOf(record);
        const refusal = dispatch(
          submitEdit({ kind: 'undoSwap', date, row, swapId: record.swap.id }),
        );
        const name = nameOfRows([row], language);
        report(
          { at: plate.id, refused: refusal ? [{ plate, refusal }] : [] },
          refusal ? '' : t('today.said.undone', { name }),
        );
      },
    };
  }, [announce, canTick, date, dispatch, language, onSwap, store, t, toast]);

  return { actions, blocked: last?.date === date ? last.blocked : undefined };
}
