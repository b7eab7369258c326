import { createAuthSteps } from "@bideworth/backend/tests/support/authSteps.js";
import { uploadDocument } from "@bideworth/backend/tests/support/documentUploads.js";
import { uploadStatement } from "@bideworth/backend/tests/support/statementFiles.js";
import { EARLY_JUNE_CSV, NEW_ACCOUNT } from "@bideworth/backend/tests/support/statementImports.js";
import { waitUntil } from "@bideworth/backend/tests/support/waitUntil.js";
import { listDates } from "@bideworth/domain/calendar";

export const CREDENTIALS = { email: "noor@example.com", password: "Three4Countries" };

const ONBOARDING_ANSWERS = {
  citizenships: ["GB"],
  taxResidence: "GB",
  helpTopics: [],
  moving: "no",
};

async function signUp(deployment) {
  const { anonymousClient } = deployment;
  const signup = await anonymousClient.post("/auth/signup").send(CREDENTIALS);
  const code = await waitUntil(() => createAuthSteps(deployment).readLatestCode(CREDENTIALS.email));
  const { body } = await anonymousClient
    .post("/auth/verify")
    .send({ signupToken: signup.body.signupToken, code });
  return body.token;
}

/**
 * Signs up through the API, imports a statement that closes at 90 euros, records ten days in Spain
 * and uploads a document. Returns `{ token, client, document }`.
 */
export async function runMemberJourney(deployment) {
  const token = await signUp(deployment);
  const client = deployment.createClient(token);
  await client.put("/onboarding").send(ONBOARDING_ANSWERS);
  await uploadStatement(client, "/statement-imports", EARLY_JUNE_CSV, {
    defaultTarget: NEW_ACCOUNT,
  }).expect(201);
  for (const date of listDates("2026-03-01", "2026-03-10"))
    await client.put(`/days/${date}`).send({ countryCodes: ["ES"] });
  await deployment.runScript("grant-plan", CREDENTIALS.email, "advanced");
  return { token, client, document: await uploadDocument(client) };
}
