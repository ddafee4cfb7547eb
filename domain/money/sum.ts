export function sumOf<Key extends string>(
  items: readonly Record<NoInfer<Key>, number>[],
  key: Key,
): number {
  return items.reduce((sum, item) => sum + item[key], 0);
}
