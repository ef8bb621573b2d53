/** Collects the bind parameters of a statement that is built from fragments. */
export class SqlParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder of `value`. */
  bindValue(value: unknown): string {
    this.values.push(value);
    return `$${this.values.length}`;
  }
}
