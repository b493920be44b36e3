import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

async function runQuery(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch(cause => {
    throw new Error(
      `These tests need PostgreSQL and could not connect to ${new URL(databaseUrl).host}. ` +
        'Start it, or set TEST_DATABASE_URL to a server whose user can create databases.',
      { cause }
    );
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at TEST_DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `dry_run_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

  return {
    url,
    runQuery: (statement: string) => runQuery(url, statement),
    /** With false, ends every connection to the database and refuses new ones. */
    async setAvailable(isAvailable: boolean) {
      await runQuery(SERVER_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
      if (!isAvailable) {
        await runQuery(
          SERVER_URL,
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`
        );
      }
    },
    drop: () => runQuery(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
