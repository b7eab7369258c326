import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { sendAlert } from "../../../src/services/settings/alertService.js";

const PROFILE = { displayName: "Alex", baseCurrency: "CHF", tourSeen: true };
const ANSWERS = {
  citizenships: ["GB"],
  taxResidence: "ES",
  helpTopics: ["tax"],
  moving: "yes",
  moveCountry: "PT",
  moveDate: "2027-03-01",
};

const getIdentity = ({ owner }) => ({ email: owner.email, userId: owner.userId });

async function saveAnswers({ owner }) {
  await owner.client.put("/onboarding").send(ANSWERS).expect(204);
  return { moveDate: ANSWERS.moveDate };
}

async function createAlert({ server, owner }) {
  await sendAlert(server.dependencies, { userId: owner.userId, type: "task", dedupeKey: "task" });
  const { alerts } = (await owner.client.get("/alerts")).body;
  return { alertId: alerts[0].id };
}

// prettier-ignore
export const SETTINGS_ROWS = {
  "GET /health": { access: "public" },
  "GET /support": { access: "public" },
  "GET /open/:target": { access: "public", fixture: () => ({ target: "residency" }) },
  "GET /.well-known/apple-app-site-association": { access: "public" },
  "GET /.well-known/assetlinks.json": { access: "public" },
  "GET /me": { access: "member", fixture: getIdentity },
  "PATCH /me": { access: "member", body: PROFILE },
  "GET /me/export": { access: "member" },
  "POST /me/delete": { access: "member", body: { password: TEST_PASSWORD } },
  "GET /onboarding": { access: "member", fixture: saveAnswers },
  "PUT /onboarding": { access: "member", body: ANSWERS },
  "GET /alerts": { access: "member", fixture: createAlert },
  "POST /alerts/read": { access: "member", fixture: createAlert, body: { alertIds: [":alertId"] } },
  "GET /alert-preferences": { access: "member" },
  "PATCH /alert-preferences": { access: "member", body: { task: false } },
};
