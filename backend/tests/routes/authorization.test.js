import assert from "node:assert/strict";
import { after, test } from "node:test";
import { seedSubscription } from "@bideworth/dev-backend/seed/seedSubscription.js";
import { PAID_PLANS } from "@bideworth/domain/plans";
import { listAccounts } from "../../src/repositories/money/accountRepository.js";
import { EXPORTED_TABLES } from "../../src/repositories/settings/userDataTables.js";
import { activateShare, insertShare } from "../../src/repositories/sharing/shareRepository.js";
import { createTestAdvisor } from "../support/advisorThreads.js";
import { startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";
import { listRouteNames } from "./routeCatalog.js";
import { FULL_ENVIRONMENT, prepareRoute, sendRequest } from "./routeRequests.js";
import { ROUTE_TABLE } from "./table/index.js";

const PLANS = ["none", ...PAID_PLANS];

// An outcome is one of these two, or the code of a refusal.
const ALLOWED = "allowed";
// The request applies to the caller's own data, so it must not read or change the owner's.
const ISOLATED = "isolated";

const MEMBERS_ONLY = { nobody: "session_revoked", advisor: "session_revoked" };
const ADVISORS_ONLY = {
  nobody: "advisor_token_invalid",
  stranger: "advisor_token_invalid",
  viewer: "advisor_token_invalid",
  owner: "advisor_token_invalid",
};

// Maps a row's `access` to each caller's outcome. Allowed writes come last, as they use up the fixture.
const EXPECTED_OUTCOMES = {
  public: { nobody: ALLOWED },
  signed: {
    nobody: "signature_invalid",
    stranger: "signature_invalid",
    viewer: "signature_invalid",
    owner: "signature_invalid",
    signer: ALLOWED,
  },
  member: { ...MEMBERS_ONLY, stranger: ISOLATED, viewer: ISOLATED, owner: ALLOWED },
  owner: { ...MEMBERS_ONLY, stranger: "not_found", viewer: "not_found", owner: ALLOWED },
  sharedRead: { ...MEMBERS_ONLY, stranger: "share_not_found", viewer: ALLOWED, owner: ALLOWED },
  sharedWrite: { ...MEMBERS_ONLY, stranger: "not_found", viewer: "read_only", owner: ALLOWED },
  advisor: { ...ADVISORS_ONLY, otherAdvisor: ISOLATED, advisor: ALLOWED },
  linkedAdvisor: { ...ADVISORS_ONLY, otherAdvisor: "not_found", advisor: ALLOWED },
};

// setUpTestServer would reset the clock between a fixture and its subtests.
const server = await startTestServer({ environment: FULL_ENVIRONMENT });
const { database, dependencies } = server;
after(() => server.stop());

function createStranger() {
  return server.createMember({ displayName: "Sam", plan: "expert" });
}

/** Returns a member with whom the owner shares every account. */
async function createViewer({ owner }) {
  const viewer = await createStranger();
  const accounts = await listAccounts(database, owner.userId);
  const share = await insertShare(database, {
    ownerId: owner.userId,
    invitedEmail: viewer.email,
    accountIds: accounts.map(({ id }) => id),
    createdAt: server.clock.getNow(),
  });
  await activateShare(database, { shareId: share.id, viewerId: viewer.userId });
  return viewer;
}

const CALLER_FACTORIES = {
  nobody: () => ({}),
  signer: () => ({}),
  stranger: createStranger,
  viewer: createViewer,
  owner: ({ owner }) => owner,
  advisor: ({ advisor }) => advisor,
  otherAdvisor: () => createTestAdvisor(server),
};

/** Only the signer has the signing secret, and the viewer asks for the owner's data in every read. */
function adaptRequest(callerName, { request, owner }) {
  const namesOwner = callerName === "viewer" && request.method === "GET";
  return {
    ...request,
    createHeaders: callerName === "signer" ? request.createHeaders : undefined,
    query: namesOwner ? { ...request.query, ownerId: owner.userId } : request.query,
  };
}

/** A job that a fixture enqueued could otherwise change the owner's rows during a request. */
function waitForDueJobs() {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      "SELECT FROM graphile_worker.jobs WHERE run_at <= now()",
    );
    return rowCount === 0;
  });
}

/** Returns all the owner's rows, apart from the share that the viewer is free to leave. */
async function readOwnerRows({ owner }) {
  const clauses = {
    ...EXPORTED_TABLES,
    partner_shares: "WHERE owner_id = $1 AND viewer_id IS NULL",
  };
  const columns = Object.entries(clauses).map(
    ([name, clause]) => `ARRAY(SELECT to_json(${name}.*) FROM ${name} ${clause}) AS ${name}`,
  );
  return (await database.query(`SELECT ${columns.join()}`, [owner.userId])).rows[0];
}

/** Returns the fixture's values that the response holds and the request did not. */
function listRevealedValues({ fixtureValues, request }, response) {
  return Object.values(fixtureValues).filter(
    (value) => response.text.includes(value) && !JSON.stringify(request).includes(value),
  );
}

async function assertOutcome(route, callerName, expectedOutcome) {
  const { token } = await CALLER_FACTORIES[callerName](route);
  const previousRows = await readOwnerRows(route);
  const response = await sendRequest(server, token, adaptRequest(callerName, route));
  if (expectedOutcome === ALLOWED) return assert.ok(response.status < 400, response.text);

  if (expectedOutcome === ISOLATED) assert.ok(response.status < 500, response.text);
  else assert.equal(response.errorCode, expectedOutcome);
  assert.deepEqual(listRevealedValues(route, response), []);
  assert.deepEqual(await readOwnerRows(route), previousRows);
}

test("the table lists every route and socket event", async () => {
  const routeNames = await listRouteNames(server);
  const missingNames = routeNames.filter((name) => !ROUTE_TABLE[name]);
  const staleNames = Object.keys(ROUTE_TABLE).filter((name) => !routeNames.includes(name));
  assert.deepEqual({ missingNames, staleNames }, { missingNames: [], staleNames: [] });
});

for (const [routeName, row] of Object.entries(ROUTE_TABLE)) {
  test(routeName, async (context) => {
    const { access, plan = "none" } = row;
    const route = await prepareRoute(server, routeName, row);
    const { userId } = route.owner;
    await waitForDueJobs();

    for (const lowerPlan of PLANS.slice(0, PLANS.indexOf(plan))) {
      await seedSubscription(dependencies, { userId, plan: lowerPlan });
      await context.test(`owner on plan ${lowerPlan}: plan_required`, () =>
        assertOutcome(route, "owner", "plan_required"),
      );
    }

    await seedSubscription(dependencies, { userId, plan });
    for (const [callerName, outcome] of Object.entries(EXPECTED_OUTCOMES[access])) {
      await context.test(`${callerName}: ${outcome}`, () =>
        assertOutcome(route, callerName, outcome),
      );
    }
  });
}
