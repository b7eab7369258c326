import { ADVISOR_CONTROLLERS } from "./advisor/index.js";
import { ASSISTANT_CONTROLLERS } from "./assistant/index.js";
import { AUTH_CONTROLLERS } from "./auth/index.js";
import { MONEY_CONTROLLERS } from "./money/index.js";
import { PLANS_CONTROLLERS } from "./plans/index.js";
import { RESIDENCY_CONTROLLERS } from "./residency/index.js";
import { SETTINGS_CONTROLLERS } from "./settings/index.js";
import { SHARING_CONTROLLERS } from "./sharing/index.js";
import { VAULT_CONTROLLERS } from "./vault/index.js";

const AREAS = [
  ADVISOR_CONTROLLERS,
  ASSISTANT_CONTROLLERS,
  AUTH_CONTROLLERS,
  MONEY_CONTROLLERS,
  PLANS_CONTROLLERS,
  RESIDENCY_CONTROLLERS,
  SETTINGS_CONTROLLERS,
  SHARING_CONTROLLERS,
  VAULT_CONTROLLERS,
];

/** Controllers whose routes need no member session. */
export const PUBLIC_CONTROLLERS = AREAS.flatMap((area) => area.public);

/** Controllers behind the session guard. */
export const MEMBER_CONTROLLERS = AREAS.flatMap((area) => area.member);
