import { intersection, isEqual } from 'es-toolkit';

interface ListVersions<Item> {
  base: Item[] | undefined;
  local: Item[];
  remote: Item[];
  isLocalNewer: boolean;
}

/** One id's item in each list that has it. */
export interface ItemVersions<Item> {
  base: Item | undefined;
  local: Item;
  remote: Item;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** `primaryIds` in their order, with each id that only `secondaryIds` has after its predecessor there. */
function combineOrders(primaryIds: string[], secondaryIds: string[]): string[] {
  const followersById = new Map<string, string[]>(primaryIds.map((id) => [id, []]));
  const leadingIds: string[] = [];
  let followers = leadingIds;
  for (const id of secondaryIds) {
    const ownFollowers = followersById.get(id);
    if (ownFollowers) {
      followers = ownFollowers;
    } else {
      followers.push(id);
    }
  }
  return [...leadingIds, ...[...followersById].flat(2)];
}

function mergeOrder(baseIds: string[], localIds: string[], remoteIds: string[]): string[] {
  const isReorderedLocally = !isEqual(intersection(baseIds, localIds), intersection(localIds, baseIds));
  return isReorderedLocally ? combineOrders(localIds, remoteIds) : combineOrders(remoteIds, localIds);
}

/**
 * Merges lists by item id. `mergeItem` merges an item that both sides have. An item that one side deleted stays if
 * the other side changed it. With no base, nothing counts as deleted, and the newer side gives the order.
 */
export function mergeLists<Item extends { id: string }>(
  lists: ListVersions<Item>,
  mergeItem: (versions: ItemVersions<Item>) => Item[],
): Item[] {
  const baseItems = indexById(lists.base ?? []);
  const localItems = indexById(lists.local);
  const remoteItems = indexById(lists.remote);
  const olderItems = lists.isLocalNewer ? remoteItems : localItems;
  const baseOrder = lists.base ? baseItems.keys() : olderItems.keys();

  return mergeOrder([...baseOrder], [...localItems.keys()], [...remoteItems.keys()]).flatMap((id) => {
    const base = baseItems.get(id);
    const local = localItems.get(id);
    const remote = remoteItems.get(id);
    if (local && remote) {
      return mergeItem({ base, local, remote });
    }
    const item = local ?? remote;
    return item && !isEqual(item, base) ? [item] : [];
  });
}
