/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Returns the distinct non-empty `values`, sorted. */
export function listDistinct(values) {
  return [...new Set(values)].filter(Boolean).sort();
}
