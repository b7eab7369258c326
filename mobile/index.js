import Constants from "expo-constants";
import { browser } from "./src/adapters/browser";
import { clock } from "./src/adapters/clock";
import { ids } from "./src/adapters/ids";
import { network } from "./src/adapters/network";
import { secureStorage } from "./src/adapters/secureStorage";
import { registerApp } from "./src/registerApp";

registerApp({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  adapters: { browser, clock, ids, network, secureStorage },
});
