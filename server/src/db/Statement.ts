/** Numbers the bound values of SQL that is put together from optional parts. */
export class Statement {
  readonly values: unknown[] = [];

  bind(value: unknown): string {
    return `$${this.values.push(value)}`;
  }

  json(value: unknown): string {
    return `${this.bind(JSON.stringify(value))}::json`;
  }
}
