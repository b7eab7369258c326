import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { CODE_RESEND_DELAY_MS } from "@bideworth/domain/auth";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { createAuthSteps, createEmail, generateTotpCode } from "../../support/authSteps.js";

const PASSWORD = { password: TEST_PASSWORD };
const CREDENTIALS = { ...PASSWORD, email: ":email", deviceName: "Pixel 9" };
const NEW_PASSWORD = { ...CREDENTIALS, newPassword: "Another-password-2" };
const SIGNUP = { signupToken: ":signupToken", email: ":email", code: ":code" };
const RESET = { resetToken: ":resetToken", code: ":code" };
const CHANGE = { changeToken: ":changeToken", code: ":code" };
const SECOND_STEP = { twoStepToken: ":twoStepToken", code: ":code" };

const getOwnerEmail = ({ owner }) => ({ email: owner.email });
const createUnusedEmail = () => ({ email: createEmail() });

/** Returns the challenge's token and code, at a time when a resend is allowed. */
async function startChallenge({ server, owner }, path, email) {
  const { body } = await owner.client
    .post(path)
    .send({ ...NEW_PASSWORD, email })
    .expect(200);
  server.clock.advanceTime(CODE_RESEND_DELAY_MS);
  return { ...body, email, code: createAuthSteps(server).readLatestCode(email) };
}

const startSignup = (context) => startChallenge(context, "/auth/signup", createEmail());
const startEmailChange = (context) => startChallenge(context, "/me/email", createEmail());
const startReset = (context) =>
  startChallenge(context, "/auth/password-reset", context.owner.email);

async function startTwoStepSetup({ server, owner }) {
  const { body: setup } = await owner.client.post("/me/two-step").send(PASSWORD).expect(200);
  return { secret: setup.secret, code: generateTotpCode(server, setup) };
}

async function enableTwoStep({ server, owner }) {
  const { secret, code } = await startTwoStepSetup({ server, owner });
  await owner.client.post("/me/two-step/verify").send({ code }).expect(200);
  return { secret };
}

async function startTwoStepLogin({ server, owner }) {
  const setup = await enableTwoStep({ server, owner });
  server.clock.advanceTime(MINUTE_MS);
  const { twoStepToken } = (await createAuthSteps(server).requestLogin(owner.email)).body;
  return { twoStepToken, code: generateTotpCode(server, setup) };
}

async function getSession({ owner }) {
  const { logoutKey } = (await owner.client.get("/me")).body;
  const { sessions } = (await owner.client.get("/me/sessions")).body;
  return { logoutKey, sessionId: sessions[0].id };
}

// prettier-ignore
export const AUTH_ROWS = {
  "POST /auth/signup": { access: "public", fixture: createUnusedEmail, body: CREDENTIALS },
  "POST /auth/verify": { access: "public", fixture: startSignup, body: SIGNUP },
  "POST /auth/resend": { access: "public", fixture: startSignup, body: SIGNUP },
  "POST /auth/login": { access: "public", fixture: getOwnerEmail, body: CREDENTIALS },
  "POST /auth/totp": { access: "public", fixture: startTwoStepLogin, body: SECOND_STEP },
  "POST /auth/password-reset": { access: "public", fixture: getOwnerEmail, body: NEW_PASSWORD },
  "POST /auth/password-reset/resend": { access: "public", fixture: startReset, body: RESET },
  "POST /auth/password-reset/verify": { access: "public", fixture: startReset, body: RESET },
  "POST /auth/revoke": { access: "public", fixture: getSession, body: { logoutKey: ":logoutKey" } },
  "POST /auth/logout": { access: "member" },
  "GET /me/sessions": { access: "member", fixture: getSession },
  "DELETE /me/sessions": { access: "member" },
  "DELETE /me/sessions/:sessionId": { access: "owner", fixture: getSession },
  "PUT /me/password": { access: "member", fixture: getOwnerEmail, body: NEW_PASSWORD },
  "POST /me/password/verify": { access: "member", body: PASSWORD },
  "POST /me/email": { access: "member", fixture: createUnusedEmail, body: CREDENTIALS },
  "POST /me/email/resend": { access: "member", fixture: startEmailChange, body: CHANGE },
  "POST /me/email/verify": { access: "member", fixture: startEmailChange, body: CHANGE },
  "POST /me/two-step": { access: "member", body: PASSWORD },
  "POST /me/two-step/verify": { access: "member", fixture: startTwoStepSetup, body: { code: ":code" } },
  "POST /me/two-step/recovery-codes": { access: "member", fixture: enableTwoStep, body: PASSWORD },
  "POST /me/two-step/disable": { access: "member", fixture: enableTwoStep, body: PASSWORD },
};
