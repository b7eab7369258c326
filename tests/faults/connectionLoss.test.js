import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { openSocket } from "@bideworth/backend/tests/support/socketClient.js";
import { waitUntil } from "@bideworth/backend/tests/support/waitUntil.js";
import supertest from "supertest";
import { createAdvisedMember, inviteAsAdvisor } from "../support/testAdvisor";
import { setUpServerCluster } from "./serverCluster";

// More than the 10 connections of a pool, so that leaking one per termination would exhaust it.
const TERMINATION_COUNT = 12;
const LOAD_CLIENT_COUNT = 16;
// Longer than the first reconnection delays of the job runner and the socket relay.
const OUTAGE_DURATION_MS = 6000;
const WAIT_OPTIONS = { timeoutMs: 90000 };

const cluster = setUpServerCluster({ serverCount: 1 });

/** Terminates the server's connections repeatedly while it reads, writes and runs jobs. */
async function terminateConnectionsUnderLoad() {
  const { member, advisor } = await createAdvisedMember(cluster.backend);
  const client = cluster.createClient(member);
  let isRunning = true;
  let successCount = 0;

  async function sendRequests() {
    while (isRunning) {
      await advisor.assignTask("Sign the return");
      await client.put("/days/2026-10-01").send({ countryCodes: ["ES"] });
      if ((await client.get("/accounts")).ok) successCount += 1;
    }
  }

  async function terminateConnections() {
    for (let index = 0; index < TERMINATION_COUNT; index += 1) {
      successCount = 0;
      await waitUntil(() => successCount > LOAD_CLIENT_COUNT, WAIT_OPTIONS);
      expect(await cluster.callBackend("terminateConnections")).toBeGreaterThan(0);
    }
  }

  await Promise.all([
    terminateConnections().finally(() => (isRunning = false)),
    ...Array.from({ length: LOAD_CLIENT_COUNT }, sendRequests),
  ]);
}

/** Acts like a database restart: connections end, and new ones are refused for a while. */
async function refuseConnections() {
  const client = cluster.createClient(await cluster.createMember());
  await cluster.callBackend("setConnectionsAllowed", { isAllowed: false });
  await cluster.callBackend("terminateConnections");
  await delay(OUTAGE_DURATION_MS);
  await client.get("/home").expect(500);
  await cluster.callBackend("setConnectionsAllowed", { isAllowed: true });
}

/** Each process has its own inbox, so this counts only the jobs that the cluster's server ran. */
async function countClusterEmails(domain) {
  const { body: emails } = await supertest(cluster.url).get("/dev/emails");
  return emails.filter(({ to }) => to.endsWith(domain)).length;
}

describe.each([
  ["connections are terminated under load", terminateConnectionsUnderLoad],
  ["the database has refused connections", refuseConnections],
])("after %s", (_name, injectFault) => {
  beforeAll(injectFault);

  test("every request succeeds", async () => {
    const client = cluster.createClient(await cluster.createMember());
    const responses = await Promise.all(
      Array.from({ length: LOAD_CLIENT_COUNT }, () => client.get("/home")),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(LOAD_CLIENT_COUNT).fill(200));
  });

  test("the server runs new jobs", async () => {
    const domain = `${randomUUID()}.example.com`;
    // The test backend competes for each invite's e-mail job.
    const emailCount = await waitUntil(async () => {
      await inviteAsAdvisor(cluster.backend, { email: `${randomUUID()}@${domain}` });
      return countClusterEmails(domain);
    }, WAIT_OPTIONS);
    expect(emailCount).toBeGreaterThan(0);
  });

  test("a socket receives the events of another process", async () => {
    const { member, advisor } = await createAdvisedMember(cluster.backend);
    const socket = await openSocket(cluster.url, member.token);
    const messages = [];
    socket.on("message:new", (message) => messages.push(message));
    await waitUntil(async () => (await advisor.sendText("Hello")) && messages.length > 0);
    socket.disconnect();
    expect(messages[0].body).toBe("Hello");
  });
});
