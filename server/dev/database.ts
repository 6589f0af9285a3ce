import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://golf:golf@localhost:5432/golf_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the development PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    await runStatement(
      getSiblingDatabaseUrl('postgres'),
      `create database ${getQuotedDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    getSiblingDatabaseUrl('postgres'),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)}`,
  );
}

export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL (${message || code}). Start it, and set DATABASE_URL to a role that may create databases, like ${DEFAULT_DATABASE_URL}`;
}
