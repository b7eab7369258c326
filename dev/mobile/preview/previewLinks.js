import { links } from "@bideworth/mobile/src/adapters/links";

/** The real adapter. A browser reports its address on every window message, so this resets it. */
export const previewLinks = {
  subscribe: (listener) =>
    links.subscribe((url) => {
      listener(url);
      globalThis.history?.replaceState(null, "", "/");
    }),
};
