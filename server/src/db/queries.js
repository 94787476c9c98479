import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import pg from 'pg';

/**
 * Declares a statement that each connection builds and plans once.
 * @returns {(tx: object, placeholderValues?: object) => Promise<object[]>}
 */
export function prepareStatement(name, buildQuery) {
  const statementByConnection = new WeakMap();
  return function executeStatement(tx, placeholderValues) {
    if (!statementByConnection.has(tx)) statementByConnection.set(tx, buildQuery(tx).prepare(name));
    return statementByConnection.get(tx).execute(placeholderValues);
  };
}

function readField(row, { name, dataTypeID }) {
  const isTimestamp = dataTypeID === pg.types.builtins.TIMESTAMPTZ && row[name] !== null;
  return [toCamelCase(name), isTimestamp ? new Date(row[name]) : row[name]];
}

/** Calls a SQL function, and returns its rows as Drizzle would: camelCase keys, Date values. */
export async function callFunction(tx, functionCall) {
  const { rows, fields } = await tx.execute(sql`select * from ${functionCall}`);
  return rows.map((row) => Object.fromEntries(fields.map((field) => readField(row, field))));
}
