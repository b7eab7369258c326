import { create } from "zustand";
import { readJson, removeKeys, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";

/** Returns a list that is kept in storage and mirrored in the zustand store `useStore`. */
export function createDurableQueue(name) {
  const storageKey = `${USER_KEY_PREFIX}queue:${name}`;
  const useStore = create(() => ({ items: [] }));
  let lastOperation = Promise.resolve();

  /** Runs operations one at a time, so that concurrent updates cannot overwrite each other. */
  function runExclusively(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function readItems() {
    const items = await readJson(storageKey);
    return Array.isArray(items) ? items : [];
  }

  return {
    useStore,
    loadItems: () =>
      runExclusively(async () => {
        const items = await readItems();
        useStore.setState({ items });
        return items;
      }),
    /** Resolves once getNextItems(items) is stored. */
    updateItems: (getNextItems) =>
      runExclusively(async () => {
        const items = getNextItems(await readItems());
        await (items.length > 0 ? writeJson(storageKey, items) : removeKeys(storageKey));
        useStore.setState({ items });
      }),
  };
}
