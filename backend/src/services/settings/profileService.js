import { findTwoStepStatus } from "../../repositories/auth/authenticatorRepository.js";
import { findLogoutKey } from "../../repositories/auth/sessionRepository.js";
import { findUser, updateUser } from "../../repositories/auth/userRepository.js";

export async function getProfile({ database }, { userId, sessionId }) {
  const user = await findUser(database, userId);
  return {
    ...user,
    ...(await findTwoStepStatus(database, userId)),
    onboardingDone: user.trackingStartDate !== null,
    logoutKey: await findLogoutKey(database, sessionId),
  };
}

export async function changeProfile({ database }, { userId, displayName, baseCurrency, tourSeen }) {
  await updateUser(database, { userId, displayName, baseCurrency, tourSeen });
}
