import advisor from "./advisor.json";
import alerts from "./alerts.json";
import assistant from "./assistant.json";
import auth from "./auth.json";
import chat from "./chat.json";
import common from "./common.json";
import days from "./days.json";
import help from "./help.json";
import home from "./home.json";
import money from "./money.json";
import onboarding from "./onboarding.json";
import plans from "./plans.json";
import residency from "./residency.json";
import security from "./security.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import statements from "./statements.json";
import trips from "./trips.json";
import vault from "./vault.json";

const AREAS = {
  advisor,
  alerts,
  assistant,
  auth,
  chat,
  common,
  days,
  help,
  home,
  money,
  onboarding,
  plans,
  residency,
  security,
  settings,
  sharing,
  statements,
  trips,
  vault,
};

/** Each area's text under its name, and every area's `errors` under one key, by error code. */
export const EN_TRANSLATIONS = {
  ...AREAS,
  errors: Object.assign({}, ...Object.values(AREAS).map((area) => area.errors)),
};
