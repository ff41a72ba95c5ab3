import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text,
      password_hash text,
      apple_sub text unique,
      created_at timestamptz not null,
      check ((password_hash is null) <> (apple_sub is null)),
      check (password_hash is null or email is not null)
    );
    -- An Apple account may share its address with a password account; they stay apart.
    create unique index users_email on users (email) where apple_sub is null;

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table password_resets (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null,
      expires_at timestamptz not null
    );

    create table apple_challenges (
      nonce_hash bytea primary key,
      state_hash bytea not null unique,
      expires_at timestamptz not null
    );

    create table apple_grants (
      user_id uuid not null references users on delete cascade,
      client_id text not null,
      sealed_token text not null,
      primary key (user_id, client_id)
    );

    create table tries (
      subject_hash bytea not null,
      scope text not null,
      count integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, scope)
    );
  `.execute(db);
}
