import { queryOnce } from '../../dev/database';

/** Ends every connection to this one database. */
export async function cutConnections(databaseUrl: string): Promise<void> {
  await queryOnce(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}
