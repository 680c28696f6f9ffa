/** Bounds the work when thousands of rows share a name and a spot. */
const MOST_COMPARED = 200;

export interface Located {
  /** Rows and columns of a grid. Only items in the same or touching cells are neighbours. */
  row: number;
  column: number;
}

/**
 * Returns a function that takes items in the order of their rows, and gives for each the earlier
 * neighbours that share a key with it. It remembers two rows of the grid.
 */
export function neighbourFinder<Item extends Located>(): (
  item: Item,
  keys: readonly string[],
) => Set<Item> {
  type Row = Map<number, Map<string, Item[]>>;
  let row = Number.NaN;
  let previous: Row = new Map();
  let current: Row = new Map();

  return (item, keys) => {
    if (item.row !== row) {
      previous = item.row === row + 1 ? current : new Map();
      current = new Map();
      row = item.row;
    }
    const neighbours = new Set<Item>();
    for (let column = item.column - 1; column <= item.column + 1; column++) {
      for (const cell of [previous.get(column), current.get(column)]) {
        for (const key of keys) cell?.get(key)?.forEach((other) => neighbours.add(other));
      }
    }
    const cell = current.get(item.column) ?? new Map<string, Item[]>();
    current.set(item.column, cell);
    for (const key of keys) {
      const sharing = cell.get(key);
      if (!sharing) cell.set(key, [item]);
      else if (sharing.push(item) > MOST_COMPARED) sharing.shift();
    }
    return neighbours;
  };
}
