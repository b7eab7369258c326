// Every HTTP route and socket event has one row, keyed "METHOD path" or "SOCKET event":
//
//   access   a key of EXPECTED_OUTCOMES in ../authorization.test.js
//   plan     the cheapest plan that may call it; "none" when omitted
//   fixture  creates the owner's data, and returns the values of the row's ":name" placeholders
//   query, body, file, createHeaders
//            a valid request. With `file`, body holds the multipart text fields
//
// Every row can also use ":ownerId", and in its body ":newId", which is a new UUID in each request.
import { ADVISOR_ROWS } from "./advisor.js";
import { ASSISTANT_ROWS } from "./assistant.js";
import { AUTH_ROWS } from "./auth.js";
import { MONEY_ROWS } from "./money.js";
import { PLAN_ROWS } from "./plans.js";
import { RESIDENCY_ROWS } from "./residency.js";
import { SETTINGS_ROWS } from "./settings.js";
import { SHARING_ROWS } from "./sharing.js";
import { VAULT_ROWS } from "./vault.js";

export const ROUTE_TABLE = {
  ...ADVISOR_ROWS,
  ...ASSISTANT_ROWS,
  ...AUTH_ROWS,
  ...MONEY_ROWS,
  ...PLAN_ROWS,
  ...RESIDENCY_ROWS,
  ...SETTINGS_ROWS,
  ...SHARING_ROWS,
  ...VAULT_ROWS,
};
