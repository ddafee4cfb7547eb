export function sumOf<Key extends string>(
  items: readonly Record<NoInfer<Key>, number>[],
  key: Key,
): number {
  return items.reduce((sum, item) => sum + item[key], 0);
}

/** In whole percent. There is none against nothing, or against a loss. */
export function percentChange(now: number, before: number): number | null {
  return before > 0 ? Math.round((100 * (now - before)) / before) : null;
}
