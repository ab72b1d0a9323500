import { createClient } from '@redis/client';
import pg from 'pg';

import { addCleanup, CommandError } from './command.mjs';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';
const CONNECT_TIMEOUT_MS = 5_000;

function readServerUrl(variableName, defaultUrl) {
  const value = process.env[variableName] || defaultUrl;
  if (!URL.canParse(value)) {
    throw new CommandError(
      `${variableName} must be a URL such as ${defaultUrl}.`,
    );
  }
  return new URL(value);
}

function replacePath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

async function queryPostgres(serverUrl, statement, values) {
  const client = new pg.Client({
    connectionString: replacePath(serverUrl, '/postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new CommandError(
      `Cannot use PostgreSQL at ${serverUrl.host} (${
        error.message || error.code
      }). ` +
        'Start it, or set DATABASE_URL to postgresql://ROLE:PASSWORD@HOST for a role with CREATEDB.',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. A temporary one is dropped on exit. */
export async function prepareDatabase(name, { isTemporary }) {
  const serverUrl = readServerUrl('DATABASE_URL', DEFAULT_DATABASE_URL);
  const identifier = pg.escapeIdentifier(name);
  const existing = await queryPostgres(
    serverUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (existing.rowCount === 0) {
    await queryPostgres(
      serverUrl,
      `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  if (isTemporary) {
    addCleanup(() =>
      queryPostgres(serverUrl, `DROP DATABASE ${identifier} WITH (FORCE)`),
    );
  }
  return replacePath(serverUrl, `/${name}`);
}

/** Checks that Redis answers, and returns the URL of the index. A temporary one starts empty. */
export async function prepareRedisIndex(index, { isTemporary }) {
  const serverUrl = readServerUrl('REDIS_URL', DEFAULT_REDIS_URL);
  const url = replacePath(serverUrl, `/${index}`);
  try {
    const socket = {
      connectTimeout: CONNECT_TIMEOUT_MS,
      reconnectStrategy: false,
    };
    const client = await createClient({ url, socket }).connect();
    await (isTemporary ? client.flushDb() : client.ping());
    await client.close();
  } catch (error) {
    throw new CommandError(
      `Cannot use Redis at ${serverUrl.host} (${
        error.message || error.code
      }). ` + 'Start it, or set REDIS_URL.',
    );
  }
  return url;
}
