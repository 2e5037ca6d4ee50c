/** Returns `items` with `item` in place of the one with its id, or appended. */
export function upsertById(items, item) {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) =>
        existingItem.id === item.id ? item : existingItem,
      )
    : [...items, item];
}
