import { createRequire } from "node:module";
import path from "node:path";
import process from "node:process";

/**
 * Loads a package from the directory named by the first command-line argument. The data packages
 * are 80 MB and rarely needed, so they are not dependencies of the project.
 */
export function loadDataPackage(packageName) {
  const [packageDirectory] = process.argv.slice(2);
  if (!packageDirectory) {
    throw new Error(`Pass the directory in which ${packageName} is installed`);
  }
  return createRequire(path.resolve(packageDirectory, "package.json"))(packageName);
}
