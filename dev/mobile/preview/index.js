import { clock } from "@bideworth/mobile/src/adapters/clock";
import { ids } from "@bideworth/mobile/src/adapters/ids";
import { previewBrowser } from "./previewBrowser";
import { previewFiles } from "./previewFiles";
import { previewLinks } from "./previewLinks";

/** Adapters that replace a fake when a person runs the app, in Expo Go or the browser preview. */
export const previewAdapters = {
  browser: previewBrowser,
  clock,
  files: previewFiles,
  ids,
  links: previewLinks,
};
