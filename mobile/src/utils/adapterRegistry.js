let registeredAdapters;

export function registerAdapters(adapters) {
  registeredAdapters = adapters;
}

/** Returns the device adapters that the entry point handed in. */
export function getAdapters() {
  return registeredAdapters;
}
