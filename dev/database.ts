import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** A database on DATABASE_URL's server, or else on the one that psql would reach. */
function databaseUrlFor(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL)
    return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  const socket = SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const query = new URLSearchParams({
    host: PGHOST ?? socket ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgres:///${name}?${query}`;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function adviceFor(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return [
    `Denk cannot use PostgreSQL: ${message || code}`,
    'Start it, and give your system user a role that may create databases:',
    `  sudo -u postgres createuser --createdb ${userInfo().username}`,
    'Or name another server:',
    '  export DATABASE_URL=postgres://user:password@localhost:5432/denk',
  ].join('\n');
}

/** Runs a statement about databases, from outside them. */
async function administer(
  statement: string,
  values?: unknown[],
): Promise<unknown[]> {
  const url = process.env.DATABASE_URL || databaseUrlFor('postgres');
  return queryOnce(url, statement, values).catch(error => {
    throw new Error(adviceFor(error));
  });
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await administer('select from pg_database where datname = $1', [
    name,
  ]);
  if (found.length === 0)
    await administer(
      `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  return databaseUrlFor(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(
    `drop database if exists ${escapeIdentifier(name)} with (force)`,
  );
}

/** DATABASE_URL's own database, or else denk_dev. */
export async function devDatabase(): Promise<string> {
  const named = process.env.DATABASE_URL;
  if (!named) return ensureDatabase('denk_dev');
  await administer('select');
  return named;
}
