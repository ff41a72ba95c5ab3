import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table shares (
      owner_id uuid primary key references owners on delete cascade,
      code text not null unique check (code ~ '^[A-Z0-9]{8}$'),
      active boolean not null,
      owner_name text not null check (owner_name <> ''),
      renewed_at timestamptz not null
    );

    create table follows (
      id text primary key,
      owner_id uuid not null references shares on delete cascade,
      follower_id uuid not null references owners on delete cascade,
      follower_name text not null check (follower_name <> ''),
      notify boolean not null,
      created_at timestamptz not null,
      unique (owner_id, follower_id),
      check (owner_id <> follower_id)
    );
    create index follows_by_follower on follows (follower_id);
  `.execute(db);
}
