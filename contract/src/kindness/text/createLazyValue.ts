/** Returns a getter that calls `createValue` once, on first use, so that start-up does no work. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
