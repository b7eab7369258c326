import { AppError } from "@bideworth/domain/errors";
import { createExistingAccountEmail, createSignupCodeEmail } from "../../emails/authEmails.js";
import { insertUser } from "../../repositories/auth/userRepository.js";
import { confirmChallenge, resendCode, startChallenge } from "./emailChallengeService.js";
import { createSession } from "./sessionService.js";

const SIGNUP_CHALLENGE = {
  purpose: "signup",
  needsRegisteredEmail: false,
  createCodeEmail: createSignupCodeEmail,
  createIneligibleEmail: createExistingAccountEmail,
};

export async function startSignup(dependencies, { email, password, ipAddress }) {
  const challengeFields = { email, password, ipAddress };
  return { signupToken: await startChallenge(dependencies, SIGNUP_CHALLENGE, challengeFields) };
}

export async function resendSignupCode(dependencies, { signupToken, email, ipAddress }) {
  await resendCode(dependencies, SIGNUP_CHALLENGE, { token: signupToken, email, ipAddress });
}

export async function confirmSignup(dependencies, { signupToken: token, code, deviceName }) {
  const { database, clock } = dependencies;
  const { email, passwordHash } = await confirmChallenge(dependencies, SIGNUP_CHALLENGE, {
    token,
    code,
  });
  const user = await insertUser(database, { email, passwordHash, createdAt: clock.getNow() });
  if (!user)
    throw new AppError("challenge_expired", "Another sign-up for this email was confirmed first");
  return createSession(dependencies, { userId: user.id, deviceName });
}
