import { isEqual } from 'es-toolkit';

/**
 * Returns `preferred` with each of `fieldNames` that only `other` changed since `base`.
 * With no base, every difference counts as a change on both sides.
 */
export function mergeFields<Item>(
  base: Item | undefined,
  preferred: Item,
  other: Item,
  fieldNames: readonly (keyof Item)[],
): Item {
  const merged = { ...preferred };
  for (const fieldName of fieldNames) {
    if (base && isEqual(preferred[fieldName], base[fieldName])) {
      merged[fieldName] = other[fieldName];
    }
  }
  return merged;
}
