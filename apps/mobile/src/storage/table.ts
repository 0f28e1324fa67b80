import type { SqlValue } from '../native/adapters'
import type { Queryable } from './database'

type ColumnKind = 'value' | 'boolean' | 'json'

/** Maps a record type to a table whose columns are named as the record's fields. */
export interface Table<Row> {
  name: string
  columns: Record<keyof Row, ColumnKind>
}

/** What an insert does with a row that violates a primary key or a unique constraint. */
export type ConflictPolicy = 'keep_existing' | 'overwrite'

function decodeColumn(value: SqlValue | undefined, kind: ColumnKind): unknown {
  if (kind === 'boolean') return value === 1
  return kind === 'json' && typeof value === 'string' ? JSON.parse(value) : value
}

/** `clause` is the SQL that follows the table name. Values go in `parameters`. */
export async function selectRows<Row>(
  database: Queryable,
  table: Table<Row>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const columns = Object.entries<ColumnKind>(table.columns)
  const rows = await database.query<Record<string, SqlValue>>(
    `SELECT ${Object.keys(table.columns).join(', ')} FROM ${table.name} ${clause}`,
    parameters,
  )
  return rows.map(
    (row) =>
      Object.fromEntries(
        columns.map(([name, kind]) => [name, decodeColumn(row[name], kind)]),
      ) as Row,
  )
}

/** Writes any number of rows in one statement, and returns how many were inserted or updated. */
export function insertRows<Row>(
  database: Queryable,
  table: Table<Row>,
  rows: Row[],
  policy: ConflictPolicy,
): Promise<number> {
  const names = Object.keys(table.columns)
  const conflictAction =
    policy === 'overwrite'
      ? `UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`
      : 'NOTHING'

  // SQLite needs the WHERE to tell ON CONFLICT from the ON of a join.
  return database.execute(
    `INSERT INTO ${table.name} (${names.join(', ')})
     SELECT ${names.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT DO ${conflictAction}`,
    [JSON.stringify(rows)],
  )
}

/** Follows a column name, and takes one parameter: a JSON array of values. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))'
