/** Set `initialUrl` before a launch for a cold start; call `openLink` while the app runs. */
export function createFakeLinks() {
  const listeners = new Set();
  const links = {
    initialUrl: null,
    subscribe(listener) {
      if (links.initialUrl) listener(links.initialUrl);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openLink(url) {
      for (const listener of listeners) listener(url);
    },
  };
  return links;
}
