import auth from "./auth.json";
import common from "./common.json";
import home from "./home.json";
import money from "./money.json";
import onboarding from "./onboarding.json";
import residency from "./residency.json";
import settings from "./settings.json";

const AREAS = { auth, common, home, money, onboarding, residency, settings };

/** Each area's text under its name, and every area's `errors` under one key, by error code. */
export const EN_TRANSLATIONS = {
  ...AREAS,
  errors: Object.assign({}, ...Object.values(AREAS).map((area) => area.errors)),
};
