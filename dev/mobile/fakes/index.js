import { createFakeAudio } from "./fakeAudio";
import { createFakeBilling } from "./fakeBilling";
import { createFakeBiometrics } from "./fakeBiometrics";
import { createFakeBrowser } from "./fakeBrowser";
import { createFakeClipboard } from "./fakeClipboard";
import { createFakeDevice } from "./fakeDevice";
import { createFakeFiles } from "./fakeFiles";
import { createFakeLinks } from "./fakeLinks";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePhotoLibrary } from "./fakePhotoLibrary";
import { createFakePush } from "./fakePush";
import { fakeSecureStorage } from "./fakeSecureStorage";

/** Returns a new set of scriptable fakes. The caller adds `clock` and `ids`. */
export function createFakeAdapters() {
  return {
    audio: createFakeAudio(),
    billing: createFakeBilling(),
    biometrics: createFakeBiometrics(),
    browser: createFakeBrowser(),
    clipboard: createFakeClipboard(),
    device: createFakeDevice(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    photoLibrary: createFakePhotoLibrary(),
    push: createFakePush(),
    secureStorage: fakeSecureStorage,
  };
}
