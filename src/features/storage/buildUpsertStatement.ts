import type { SqlStatement, SqlValue } from '@/services/Database'

/** `Entity` as SQLite returns it, with 0 and 1 for booleans. */
export type DatabaseRecord<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key]
}

/** Inserts or updates `entity`, whose keys are the columns of `tableName`. */
export function buildUpsertStatement(
  tableName: string,
  entity: { id: string } & Record<string, SqlValue | boolean>
): SqlStatement {
  const columns = Object.keys(entity)
  const placeholders = columns.map(() => '?')
  // Assigning the id would make SQLite scan every row that references it.
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`)
  return {
    sql: `INSERT INTO ${tableName} (${columns.join()})
      VALUES (${placeholders.join()})
      ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    params: Object.values(entity).map((value) =>
      typeof value === 'boolean' ? Number(value) : value
    ),
  }
}
