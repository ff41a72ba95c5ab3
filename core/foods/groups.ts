import { type Group, GROUPS } from '../schemas/basics.schema';

import idsByGroup from './groups.json';

/** Each food's group, by its id. It stands apart from the table, so that the rules load without it. */
export const FOOD_GROUPS: ReadonlyMap<string, Group> = new Map(
  GROUPS.flatMap(group => idsByGroup[group].map(id => [id, group])),
);
