import { createAccount } from "./money.js";

const ACCOUNTS = { accountIds: [":accountId"] };
const INVITE = { ...ACCOUNTS, email: "partner@example.com" };

async function postInvite({ client }, email) {
  const { body } = await client.post("/partner-shares").send({ email, accountIds: [] }).expect(201);
  return { shareId: body.id };
}

async function createGivenShare({ owner }) {
  return { ...(await createAccount({ owner })), ...(await postInvite(owner, INVITE.email)) };
}

async function createReceivedShare({ server, owner }) {
  return postInvite(await server.createMember({ displayName: "Sam" }), owner.email);
}

// prettier-ignore
export const SHARING_ROWS = {
  "GET /partner-shares": { access: "member", fixture: createGivenShare },
  "POST /partner-shares": { access: "sharedWrite", fixture: createAccount, body: INVITE },
  "POST /partner-shares/:shareId/accept": { access: "owner", fixture: createReceivedShare },
  "PUT /partner-shares/:shareId/accounts": { access: "owner", fixture: createGivenShare, body: ACCOUNTS },
  "DELETE /partner-shares/:shareId": { access: "owner", fixture: createGivenShare },
};
