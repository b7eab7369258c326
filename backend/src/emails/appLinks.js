import { getLinkPath } from "@bideworth/domain/links";

/** Returns the HTTP(S) address that opens target in the app. Mail apps drop custom schemes. */
export function createAppLink({ publicUrl }, target) {
  return publicUrl + getLinkPath(target);
}
