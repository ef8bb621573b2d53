/** Collects the bind parameters of a statement that is built from fragments. */
export class SqlParameters {
  readonly values: Record<string, unknown> = {};
  #count = 0;

  /** Returns the placeholder of `value`. */
  bindValue(value: unknown): string {
    const name = `parameter${this.#count++}`;
    this.values[name] = value;
    return `$${name}`;
  }
}
