import type { SqlValue } from '../platform';

/** A boolean is bound as 0 or 1, and an array as JSON, for `inList`. */
type ParameterValue = SqlValue | boolean | readonly (string | number)[];
export type SqlParameters = Readonly<Record<string, ParameterValue>>;

const STRING_LITERAL_OR_PARAMETER = /'[^']*'|:(\w+)/g;

/** Matches the values of an array parameter, so that a list of any length is one binding. */
export function inList(parameter: `:${string}`): string {
  return `IN (SELECT value FROM json_each(${parameter}))`;
}

/** Replaces each `:name` with `?`, because op-sqlite binds by position only. */
export function bindNamedParameters(
  namedSql: string,
  parameters: SqlParameters,
): { sql: string; values: SqlValue[] } {
  const values: SqlValue[] = [];
  const sql = namedSql.replace(STRING_LITERAL_OR_PARAMETER, (match, name?: string) => {
    if (name === undefined) return match;
    const value = parameters[name];
    if (value === undefined) throw new Error(`SQL parameter :${name} has no value`);
    values.push(toSqlValue(value));
    return '?';
  });
  return { sql, values };
}

function toSqlValue(value: ParameterValue): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}
