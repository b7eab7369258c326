import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const DEV_HOST = process.env.DEV_HOST;
const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");

const { status } = spawnSync(
  process.execPath,
  [expoCliPath, "start", "--go", DEV_HOST ? "--lan" : "--localhost"],
  {
    cwd: import.meta.dirname,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...(DEV_HOST && { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST }),
      ...process.env,
    },
  },
);
process.exit(status ?? 0);
