import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type food_group as enum ('meat', 'milk', 'vegetable', 'fruit', 'bread', 'fat');
    create domain exchange_count as real
      check (value between 0.5 and 30 and value * 2 = round(value * 2));

    -- Every write to an account raises its revision, so this row is also the account's lock.
    create table owners (
      id uuid primary key references users on delete cascade,
      revision bigint not null,
      theme text not null check (theme in ('system', 'light', 'dark')),
      time_zone text not null,
      profile_stamps jsonb not null,
      profile_revision bigint not null
    ) with (fillfactor = 70);

    -- Devices make ids, so every key starts with the owner.
    create table lists (
      owner_id uuid not null references owners on delete cascade,
      id text not null,
      source text not null check (source in ('photo', 'text', 'manual')),
      locked boolean not null check (locked = (source <> 'manual')),
      portion_size text not null check (portion_size in ('classic', 'current')),
      day_limits jsonb not null,
      status text not null check (status in ('active', 'archived')),
      created_at timestamptz not null,
      archived_at timestamptz check ((archived_at is null) = (status = 'active')),
      stamps jsonb not null,
      revision bigint not null,
      primary key (owner_id, id),
      -- Deferrable, so that two lists can trade statuses in one statement.
      constraint one_active_list exclude (owner_id with =) where (status = 'active') deferrable
    );

    create table meals (
      owner_id uuid not null,
      list_id text not null,
      id text not null,
      position smallint not null,
      name text not null check (name <> ''),
      time text not null check (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
      sort_order smallint not null,
      notify boolean not null,
      offset_min smallint not null check (offset_min in (0, 15, 30)),
      weekdays smallint[] check (weekdays <@ '{1,2,3,4,5,6,7}' and weekdays <> '{}'),
      notes text[] not null,
      primary key (owner_id, list_id, id),
      foreign key (owner_id, list_id) references lists on delete cascade
    );

    create table meal_items (
      owner_id uuid not null,
      list_id text not null,
      id text not null,
      meal_id text not null,
      position smallint not null,
      food_group food_group not null,
      count exchange_count not null,
      count_source text not null check (count_source in ('stated', 'typed', 'worked')),
      name text not null,
      food_id text,
      amount_text text not null,
      note text not null,
      flagged boolean not null,
      flag_reason text,
      dish_id text,
      choice_id text,
      option smallint not null,
      meal_option smallint,
      primary key (owner_id, list_id, id),
      foreign key (owner_id, list_id, meal_id) references meals on delete cascade
    );
    create index meal_items_by_meal on meal_items (owner_id, list_id, meal_id);

    create table list_versions (
      owner_id uuid not null references owners on delete cascade,
      date date not null,
      list json not null,
      revision bigint not null,
      primary key (owner_id, date)
    );

    create table days (
      owner_id uuid not null references owners on delete cascade,
      date date not null,
      stamps json not null,
      revision bigint not null,
      primary key (owner_id, date)
    ) with (fillfactor = 70);

    -- A row carries its item's facts and has no key to it: it outlives its list.
    create table day_rows (
      owner_id uuid not null,
      date date not null,
      item_id text not null,
      list_id text not null,
      food_group food_group not null,
      count exchange_count not null,
      name text not null,
      food_id text,
      amount_text text not null,
      dish_id text,
      eaten boolean not null,
      revision bigint not null,
      position integer not null,
      primary key (owner_id, date, item_id),
      foreign key (owner_id, date) references days on delete cascade
    );

    create table swaps (
      owner_id uuid not null,
      date date not null,
      item_id text not null,
      id text not null,
      parts jsonb not null check (jsonb_array_length(parts) between 1 and 4),
      undone boolean not null,
      primary key (owner_id, date, item_id),
      foreign key (owner_id, date, item_id) references day_rows on delete cascade
    );

    create table picks (
      owner_id uuid not null,
      date date not null,
      choice_id text not null,
      option smallint not null check (option >= 0),
      revision bigint not null,
      position integer not null,
      primary key (owner_id, date, choice_id),
      foreign key (owner_id, date) references days on delete cascade
    );

    -- The first verdict on each edit. The date is null unless the edit is a day's.
    create table receipts (
      owner_id uuid not null references owners on delete cascade,
      edit_id text not null,
      date date,
      refusal jsonb,
      primary key (owner_id, edit_id)
    );
    create index receipts_by_date on receipts (owner_id, date) where date is not null;
  `.execute(db);
}
