/** Edits of a document template's ordered list. Each returns a new list. */

interface TemplateItem {
  label: string;
  group: string;
}

/** A label is unique within its group, so the pair identifies an item. */
export function getItemKey({ group, label }: TemplateItem): string {
  return `${group}:${label}`;
}

/** Replaces the item with `key`, or appends `item` when no item has that key. */
export function upsertItem<Item extends TemplateItem>(
  items: Item[],
  key: string | undefined,
  item: Item,
): Item[] {
  if (!items.some((candidate) => getItemKey(candidate) === key)) return [...items, item];
  return items.map((candidate) => (getItemKey(candidate) === key ? item : candidate));
}

export function removeItem<Item extends TemplateItem>(items: Item[], key: string): Item[] {
  return items.filter((item) => getItemKey(item) !== key);
}

export function swapItems<Item>(items: Item[], first: Item, second: Item): Item[] {
  return items.map((item) => {
    if (item === first) return second;
    return item === second ? first : item;
  });
}

/** Puts `items` in the order of `keys`. Items that `keys` does not list go last. */
export function sortItemsByKeys<Item extends TemplateItem>(items: Item[], keys: string[]): Item[] {
  function getIndex(item: Item): number {
    const index = keys.indexOf(getItemKey(item));
    return index === -1 ? keys.length : index;
  }
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}
