import { findDay, findList } from '../../../../core/rules/copy';
import type {
  StoredDay,
  StoredList,
} from '../../../../core/schemas/copy.schema';
import type { DietList } from '../../../../core/schemas/list.schema';
import type { Write } from '../syncStore';

/** A table's columns, but for `owner_id`. */
export type Row = Record<string, unknown>;

export type TableChange = {
  action: 'put' | 'delete';
  table: string;
  /** The primary key, after `owner_id`. */
  key: string[];
  rows: Row[];
};

type ListPart = Row & { list_id: string; id: string };

function listRow(stored: StoredList): Row {
  const { list, status, createdAt, archivedAt, stamps, revision } = stored;
  return {
    id: list.id,
    source: list.source,
    locked: list.locked,
    portion_size: list.portionSize,
    day_limits: list.dayLimits,
    status,
    created_at: new Date(createdAt),
    archived_at: archivedAt === null ? null : new Date(archivedAt),
    stamps,
    revision,
  };
}

function mealRows(list: DietList): ListPart[] {
  return list.meals.map((meal, position) => ({
    list_id: list.id,
    id: meal.id,
    position,
    name: meal.name,
    time: meal.time,
    sort_order: meal.order,
    notify: meal.notify,
    offset_min: meal.offsetMin,
    weekdays: meal.weekdays,
    notes: meal.notes,
  }));
}

function itemRows(list: DietList): ListPart[] {
  return list.meals.flatMap(meal =>
    meal.items.map((item, position) => ({
      list_id: list.id,
      id: item.id,
      meal_id: meal.id,
      position,
      food_group: item.group,
      count: item.count,
      count_source: item.countSource,
      name: item.name,
      food_id: item.foodId,
      amount_text: item.amountText,
      note: item.note,
      flagged: item.flagged,
      flag_reason: item.flagReason,
      dish_id: item.dishId,
      choice_id: item.choiceId,
      option: item.option,
      meal_option: item.mealOption,
    })),
  );
}

function listPartChanges(
  table: string,
  partsOf: (list: DietList) => ListPart[],
  { before, settlement }: Write,
): TableChange[] {
  const put: Row[] = [];
  const gone: Row[] = [];
  for (const { list } of settlement.written.lists) {
    const former = findList(before.copy, list.id)?.list;
    const held = new Map(former && partsOf(former).map(row => [row.id, row]));
    for (const row of partsOf(list)) {
      if (JSON.stringify(row) !== JSON.stringify(held.get(row.id)))
        put.push(row);
      held.delete(row.id);
    }
    gone.push(...held.values());
  }
  const key = ['list_id', 'id'];
  return [
    { action: 'put', table, key, rows: put },
    { action: 'delete', table, key, rows: gone },
  ];
}

/**
 * The rules leave an untouched entry the same object, and put a changed one
 * last. So the day's revision and the place among the changed give back the order.
 */
function touchedPart(day: StoredDay, former: StoredDay | undefined): StoredDay {
  const rows = new Set(former?.rows);
  const picks = new Set(former?.picks);
  return {
    ...day,
    rows: day.rows.filter(row => !rows.has(row)),
    picks: day.picks.filter(pick => !picks.has(pick)),
  };
}

function recordRows({ date, rows, revision }: StoredDay): Row[] {
  return rows.map((row, position) => ({
    date,
    item_id: row.itemId,
    list_id: row.listId,
    food_group: row.group,
    count: row.count,
    name: row.name,
    food_id: row.foodId,
    amount_text: row.amountText,
    dish_id: row.dishId,
    eaten: row.eaten,
    revision,
    position,
  }));
}

function swapRows({ date, rows }: StoredDay): Row[] {
  return rows.flatMap(({ itemId, swap }) =>
    swap
      ? [
          {
            date,
            item_id: itemId,
            id: swap.id,
            parts: swap.parts,
            undone: swap.undone,
          },
        ]
      : [],
  );
}

function pickRows({ date, picks, revision }: StoredDay): Row[] {
  return picks.map(({ choiceId, option }, position) => ({
    date,
    choice_id: choiceId,
    option,
    revision,
    position,
  }));
}

function receiptRows({ edits, settlement }: Write): Row[] {
  const dates = new Map(
    edits.map(edit => [edit.id, 'date' in edit ? edit.date : null]),
  );
  return settlement.newReceipts.map(({ editId, refusal }) => ({
    edit_id: editId,
    date: dates.get(editId),
    refusal,
  }));
}

function put(table: string, key: string[], rows: Row[]): TableChange {
  return { action: 'put', table, key, rows };
}

/** Only the rows that differ from what was read. Every call lists the same tables in the same order. */
export function changedRows(write: Write): TableChange[] {
  const { lists, versions, days } = write.settlement.written;
  const touched = days.map(day =>
    touchedPart(day, findDay(write.before.copy, day.date)),
  );
  return [
    put('lists', ['id'], lists.map(listRow)),
    ...listPartChanges('meals', mealRows, write),
    ...listPartChanges('meal_items', itemRows, write),
    put(
      'list_versions',
      ['date'],
      versions.map(({ date, list, revision }) => ({ date, list, revision })),
    ),
    put(
      'days',
      ['date'],
      days.map(({ date, stamps, revision }) => ({ date, stamps, revision })),
    ),
    put('day_rows', ['date', 'item_id'], touched.flatMap(recordRows)),
    put('swaps', ['date', 'item_id'], touched.flatMap(swapRows)),
    put('picks', ['date', 'choice_id'], touched.flatMap(pickRows)),
    put('receipts', ['edit_id'], receiptRows(write)),
  ];
}
