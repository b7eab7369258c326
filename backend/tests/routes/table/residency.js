import { randomUUID } from "node:crypto";
import { createDocument } from "./vault.js";

const DATE = "2026-09-17";
const DAY = { countryCodes: ["ES"], exemption: "transit" };
const DETAILS = { note: "Ferry", documentId: ":documentId" };
const UPLOAD = {
  uploadId: ":newId",
  dayWrites: [{ date: DATE, countryCodes: ["FR"], source: "manual" }],
};
const LIMIT = { maxDays: 90, yearStart: "04-06", isTarget: false };
const UK_TIES = {
  wasResidentInPriorThreeYears: true,
  hasFamilyTie: true,
  hasAccommodationTie: false,
  hasWorkTie: false,
};

const getDate = () => ({ date: DATE });
const getCountryYear = () => ({ countryCode: "ES", startYear: "2026" });

async function recordDay({ owner }) {
  await owner.client
    .put(`/days/${DATE}`)
    .send({ countryCodes: ["IT"] })
    .expect(204);
  return getDate();
}

async function attachDocument({ owner }) {
  const { documentId } = await createDocument({ owner });
  await owner.client.put(`/days/${DATE}/details`).send({ note: null, documentId }).expect(204);
  return { date: DATE, documentId };
}

async function registerDevice({ owner }) {
  const deviceId = randomUUID();
  await owner.client.put(`/tracking/devices/${deviceId}`).expect(204);
  return { deviceId };
}

// prettier-ignore
export const RESIDENCY_ROWS = {
  "PUT /days/:date": { access: "member", fixture: recordDay, body: DAY },
  "POST /days": { access: "member", fixture: recordDay, body: UPLOAD },
  "GET /days/:date/details": { access: "member", fixture: attachDocument },
  "PUT /days/:date/details": { access: "owner", fixture: attachDocument, body: DETAILS },
  "GET /tracking": { access: "member", fixture: registerDevice },
  "PUT /tracking/devices/:deviceId": { access: "member", fixture: registerDevice },
  "DELETE /tracking/devices/:deviceId": { access: "member", fixture: registerDevice },
  "DELETE /tracking/conflicts/:date": { access: "member", fixture: getDate },
  "GET /residency": { access: "member", fixture: recordDay },
  "PUT /residency/limits/:countryCode": { access: "member", plan: "starter", fixture: getCountryYear, body: LIMIT },
  "DELETE /residency/limits/:countryCode": { access: "member", fixture: getCountryYear },
  "PUT /residency/uk-ties/:startYear": { access: "member", fixture: getCountryYear, body: UK_TIES },
  "PUT /residency/schengen": { access: "member", body: { isShown: true } },
  "GET /residency/reports/:countryCode/:startYear": { access: "member", fixture: getCountryYear, query: { format: "csv" } },
};
