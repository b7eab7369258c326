import Constants from "expo-constants";
import { audio } from "./src/adapters/audio";
import { billing } from "./src/adapters/billing";
import { biometrics } from "./src/adapters/biometrics";
import { browser } from "./src/adapters/browser";
import { clipboard } from "./src/adapters/clipboard";
import { clock } from "./src/adapters/clock";
import { device } from "./src/adapters/device";
import { files } from "./src/adapters/files";
import { ids } from "./src/adapters/ids";
import { links } from "./src/adapters/links";
import { location } from "./src/adapters/location";
import { network } from "./src/adapters/network";
import { photoLibrary } from "./src/adapters/photoLibrary";
import { push } from "./src/adapters/push";
import { secureStorage } from "./src/adapters/secureStorage";
import { registerApp } from "./src/registerApp";

registerApp({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  adapters: {
    audio,
    billing,
    biometrics,
    browser,
    clipboard,
    clock,
    device,
    files,
    ids,
    links,
    location,
    network,
    photoLibrary,
    push,
    secureStorage,
  },
});
