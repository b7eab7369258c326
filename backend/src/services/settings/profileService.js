import { findUser, updateUser } from "../../repositories/auth/userRepository.js";

export async function getProfile({ database }, { userId }) {
  const user = await findUser(database, userId);
  return { ...user, onboardingDone: user.trackingStartDate !== null };
}

export async function changeProfile({ database }, { userId, displayName, baseCurrency }) {
  await updateUser(database, { userId, displayName, baseCurrency });
}
