import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

export const configuredDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://localhost:5432/tillside_dev';

const connectionTimeoutMs = 15_000;

export type RunSql = <Row extends QueryResultRow>(
  statement: string,
  values?: unknown[],
) => Promise<Row[]>;

/** Returns the URL of another database on the configured PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(configuredDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** psql and the Go server default to the OS user, whereas pg reads $USER, which may be unset. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

export async function runWithConnection<Result>(
  databaseUrl: string,
  runStatements: (runSql: RunSql) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: connectionTimeoutMs,
  });
  await client.connect();
  try {
    return await runStatements(
      async <Row extends QueryResultRow>(statement: string, values?: unknown[]) =>
        (await client.query<Row>(statement, values)).rows,
    );
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceSql(statement: string): Promise<void> {
  await runWithConnection(buildDatabaseUrl('postgres'), (runSql) => runSql(statement));
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceSql(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceSql(`DROP DATABASE ${quoteDatabaseName(databaseUrl)}`);
}
