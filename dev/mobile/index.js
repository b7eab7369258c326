import { registerApp } from "@bideworth/mobile/src/registerApp";
import Constants from "expo-constants";
import { createFakeAdapters } from "./fakes";
import { previewAdapters } from "./preview";

const adapters = { ...createFakeAdapters(), ...previewAdapters };

// The debugger console and the browser tests script the fakes through this global.
globalThis.bideworthFakes = adapters;

registerApp({ apiUrl: globalThis.bideworthApiUrl ?? Constants.expoConfig.extra.apiUrl, adapters });
