/** A map from a key to a set of values, which forgets a key with its last value. */
export class MultiMap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>();

  add(key: Key, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: Key, value: Value): void {
    const set = this.sets.get(key);
    set?.delete(value);
    if (set?.size === 0) this.sets.delete(key);
  }

  has(key: Key): boolean {
    return this.sets.has(key);
  }

  get(key: Key): Value[] {
    return [...(this.sets.get(key) ?? [])];
  }
}
