export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function getItemById<Item extends { id: string | number }>(
  items: readonly Item[],
  id: Item['id'],
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined)
    throw new RangeError(`none of the ${items.length} items has id ${JSON.stringify(id)}`);
  return item;
}

/** Returns the first item with the highest value. Throws if `items` is empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let maxIndex = 0;
  let maxValue = -Infinity;
  items.forEach((item, index) => {
    const value = getValue(item);
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  });
  return getItemAt(items, maxIndex);
}

/** Returns the integers from 0 up to, but excluding, `length`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function hasDuplicates(items: readonly unknown[]): boolean {
  return new Set(items).size < items.length;
}

/** Returns the value for `key`, first storing the result of `createValue` if there is none. */
export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}
