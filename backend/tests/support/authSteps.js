import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { TOTP } from "otpauth";
import { waitUntil } from "./waitUntil.js";

const CODE_PATTERN = /\b\d{6}\b/;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the code that an authenticator app with this secret shows at the clock's time. */
export function generateTotpCode({ clock }, { secret }) {
  return new TOTP({ secret }).generate({ timestamp: clock.getNow().getTime() });
}

/** Returns the sign-in steps that tests share, bound to a test server. */
export function createAuthSteps(server) {
  const { anonymousClient, clock, inbox } = server;
  return {
    requestLogin: (email, password = TEST_PASSWORD) =>
      anonymousClient.post("/auth/login").send({ email, password }),
    readLatestCode: (email) =>
      inbox
        .listEmails(email)
        .map(({ text }) => CODE_PATTERN.exec(text)?.[0])
        .find(Boolean),
    waitForEmail: (email, subject) =>
      waitUntil(() => inbox.listEmails(email).find((sentEmail) => sentEmail.subject === subject)),
    /** Returns a new member with `secret` and `recoveryCodes`. The code that enrolled has expired. */
    async createTwoStepMember(options) {
      const member = await server.createMember(options);
      const { body: setup } = await member.client
        .post("/me/two-step")
        .send({ password: TEST_PASSWORD })
        .expect(200);
      const { body } = await member.client
        .post("/me/two-step/verify")
        .send({ code: generateTotpCode(server, setup) })
        .expect(200);
      clock.advanceTime(MINUTE_MS);
      return { ...member, secret: setup.secret, recoveryCodes: body.recoveryCodes };
    },
  };
}
