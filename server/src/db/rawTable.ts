import { DataTypes, type Model, type ModelStatic } from 'sequelize';

/**
 * SQL fragments made from a model, for paths where model instances cost too much. Rows go in and
 * come out in the rules' own shape: camelCase, with times as ISO strings.
 */
export interface RawTable {
  /** A select list. */
  columns: string;
  columnsWithout(attributes: readonly string[]): string;
  /** An INSERT of the JSON array `rows`, each visible to `extra` expressions as `sent`. */
  insert(rows: string, extra?: Record<string, string>): string;
  /** Follows `insert` to replace rows that exist. */
  orReplace: string;
}

export function isoText(timestamp: string): string {
  return `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function rawTable(model: ModelStatic<Model>): RawTable {
  const table = model.tableName;
  const all = Object.entries(model.getAttributes()).map(([name, { field = name, type }]) => ({
    name,
    field,
    type: (type as { toSql(): string }).toSql(),
    read: type instanceof DataTypes.DATE ? isoText(`${table}.${field}`) : `${table}.${field}`,
  }));
  const list = (part: (column: (typeof all)[number]) => string): string => all.map(part).join(', ');
  const fields = list(({ field }) => `"${field}"`);
  const shape = list(({ name, type }) => `"${name}" ${type}`);
  const columnsWithout = (attributes: readonly string[]): string =>
    all
      .filter(({ name }) => !attributes.includes(name))
      .map(({ read, name }) => `${read} AS "${name}"`)
      .join(', ');

  return {
    columns: columnsWithout([]),
    columnsWithout,
    insert: (rows, extra = {}) =>
      `INSERT INTO ${table} (${[fields, ...Object.keys(extra)].join(', ')})
       SELECT ${['sent.*', ...Object.values(extra)].join(', ')} FROM json_to_recordset(${rows}) AS sent(${shape})`,
    orReplace: `ON CONFLICT (id) DO UPDATE SET ${list(({ field }) => `"${field}" = excluded.${field}`)}`,
  };
}
