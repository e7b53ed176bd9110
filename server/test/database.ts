import { randomUUID } from 'node:crypto';
import { connect } from '../src/platform/db/database';

function urlOf(database: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = database;
  return url.href;
}

async function administer(statement: string) {
  const { pool } = connect(urlOf('postgres'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export function dropDatabase(name: string) {
  return administer(`drop database if exists ${name} with (force)`);
}

export async function createThrowawayDatabase(template = 'template1') {
  const name = `callmark_test_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name} template ${template}`);
  return {
    name,
    url: urlOf(name),
    drop: () => dropDatabase(name),
  };
}
