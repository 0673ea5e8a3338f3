/** Returns a copy of `items` with one item moved; `toIndex` is clamped to the list. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(Math.max(0, toIndex), 0, ...movedItems);
  return reorderedItems;
}
