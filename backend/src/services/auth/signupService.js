import { AppError } from "@bideworth/domain/errors";
import { hash } from "@node-rs/argon2";
import { createExistingAccountEmail, createSignupCodeEmail } from "../../emails/authEmails.js";
import { findCredentialsByEmail, insertUser } from "../../repositories/auth/userRepository.js";
import { confirmChallenge, resendCode, startChallenge } from "./emailChallengeService.js";
import { createSession } from "./sessionService.js";

const SIGNUP_CHALLENGE = {
  purpose: "signup",
  isEligible: async (database, email) => !(await findCredentialsByEmail(database, email)),
  createCodeEmail: createSignupCodeEmail,
  createIneligibleEmail: createExistingAccountEmail,
};

export async function startSignup(dependencies, { email, password, ipAddress }) {
  const passwordHash = await hash(password);
  return {
    signupToken: await startChallenge(dependencies, SIGNUP_CHALLENGE, {
      email,
      passwordHash,
      ipAddress,
    }),
  };
}

export async function resendSignupCode(dependencies, { signupToken, email, ipAddress }) {
  await resendCode(dependencies, SIGNUP_CHALLENGE, { token: signupToken, email, ipAddress });
}

async function createUserWithSession(dependencies, { email, passwordHash }) {
  const user = await insertUser(dependencies.database, {
    email,
    passwordHash,
    createdAt: dependencies.clock.getNow(),
  });
  if (!user)
    throw new AppError("challenge_expired", "Another sign-up for this email was confirmed first");
  return createSession(dependencies, { userId: user.id });
}

export async function confirmSignup(dependencies, { signupToken, code }) {
  return confirmChallenge(dependencies, SIGNUP_CHALLENGE, {
    token: signupToken,
    code,
    onConfirmed: createUserWithSession,
  });
}
