const zustand = jest.requireActual("zustand");

const stores = [];

function createResettableStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** Returns every store to its initial state, as ending the app's process does. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

export { createResettableStore as create };
