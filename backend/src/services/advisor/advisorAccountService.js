import { AppError } from "@bideworth/domain/errors";
import {
  deleteAdvisorToken,
  findAdvisor,
  findAdvisorToken,
  insertAdvisor,
  insertAdvisorToken,
  listAdvisorsWithTokenIds,
} from "../../repositories/advisor/advisorRepository.js";
import { createToken, hashToken } from "../../utils/tokens.js";

export async function getAdvisor({ database }, { advisorId }) {
  const advisor = await findAdvisor(database, advisorId);
  if (!advisor) throw new AppError("not_found", `No advisor has advisorId ${advisorId}`);
  return advisor;
}

export async function listAdvisors({ database }) {
  return listAdvisorsWithTokenIds(database);
}

/** Returns `{ advisorId, tokenId, token }`. Only the token's hash is stored. */
export async function issueAdvisorToken({ database, clock }, { advisorId }) {
  await getAdvisor({ database }, { advisorId });
  const token = createToken();
  const { id: tokenId } = await insertAdvisorToken(database, {
    advisorId,
    tokenHash: hashToken(token),
    createdAt: clock.getNow(),
  });
  return { advisorId, tokenId, token };
}

/** Creates an advisor with a first token, and returns issueAdvisorToken's result. */
export async function createAdvisor({ database, clock }, { displayName, firm }) {
  const { id } = await insertAdvisor(database, { displayName, firm, createdAt: clock.getNow() });
  return issueAdvisorToken({ database, clock }, { advisorId: id });
}

export async function revokeAdvisorToken({ database }, { tokenId }) {
  if (!(await deleteAdvisorToken(database, tokenId))) {
    throw new AppError("not_found", `No token has tokenId ${tokenId}`);
  }
}

/** Returns the id of the advisor that token belongs to. */
export async function authenticateAdvisor({ database }, token) {
  const tokenRow = await findAdvisorToken(database, hashToken(token));
  if (!tokenRow) throw new AppError("advisor_token_invalid", "Bearer token matches no advisor");
  return tokenRow.advisorId;
}
