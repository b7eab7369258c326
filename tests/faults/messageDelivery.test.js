import { randomUUID } from "node:crypto";
import { TEST_TIME } from "@bideworth/backend/tests/support/testTime.js";
import { waitUntil } from "@bideworth/backend/tests/support/waitUntil.js";
import { createFakeClock } from "@bideworth/dev-backend/fakes/fakeClock.js";
import { createFakeAdapters } from "@bideworth/dev-mobile/fakes";
import { registerApp } from "@bideworth/mobile/src/registerApp";
import { useThreadStore } from "@bideworth/mobile/src/stores/threadStore";
import { startForegroundSync } from "@bideworth/mobile/src/sync/foregroundSync";
import { enqueueTextMessage, useMessageQueueStore } from "@bideworth/mobile/src/sync/messageQueue";
import { beginSession } from "@bideworth/mobile/src/sync/sessionLifecycle";
import { createAdvisedMember } from "../support/testAdvisor";
import { setUpServerCluster } from "./serverCluster";

const BATCH_COUNT = 50;
const BATCH_SIZE = 100;
const BATCHES_PER_FAULT_CYCLE = 10;
const WAIT_OPTIONS = { timeoutMs: 120000 };

const cluster = setUpServerCluster({ serverCount: 2 });
let stopApp;

afterEach(() => stopApp?.());

async function startApp(member) {
  const adapters = {
    ...createFakeAdapters(),
    clock: createFakeClock(TEST_TIME),
    ids: { createUuid: randomUUID },
  };
  registerApp({ apiUrl: cluster.url, adapters });
  await beginSession(member.token);
  stopApp = startForegroundSync();
}

/** Starts the batch's fault, if it has one. */
async function injectFault(batchIndex) {
  const cycleIndex = batchIndex % BATCHES_PER_FAULT_CYCLE;
  if (cycleIndex === 2) await cluster.killServerBeforeAck();
  if (cycleIndex === 6) {
    await waitUntil(() => useMessageQueueStore.getState().items.length > 0);
    expect(await cluster.callBackend("terminateConnections")).toBeGreaterThan(0);
  }
}

/** Sends bodies from the app, with one reply from the advisor in between. */
async function sendBatch(advisor, bodies) {
  for (const body of bodies) await enqueueTextMessage({ threadId: advisor.threadId, body });
  await advisor.sendText("Reply");
  await waitUntil(() => useMessageQueueStore.getState().items.length === 0, WAIT_OPTIONS);
  // The storage mock records every value written.
  jest.clearAllMocks();
}

async function listServerMessages(advisor) {
  const messages = [];
  for (;;) {
    const page = await advisor.listMessages({ afterSequence: messages.at(-1)?.sequence ?? 0 });
    if (page.length === 0) return messages;
    messages.push(...page);
  }
}

test("5,000 messages arrive once and in order while servers and connections fail", async () => {
  const { member, advisor } = await createAdvisedMember(cluster.backend);
  await advisor.sendText("Welcome");
  await startApp(member);
  const listAppMessages = () => useThreadStore.getState().messages;
  await waitUntil(() => listAppMessages().length === 1);

  const sentBodies = Array.from(
    { length: BATCH_COUNT * BATCH_SIZE },
    (_, index) => `Message ${index}`,
  );
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
    const bodies = sentBodies.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE);
    await Promise.all([injectFault(batchIndex), sendBatch(advisor, bodies)]);
  }

  const serverMessages = await listServerMessages(advisor);
  const storedBodies = serverMessages
    .filter(({ senderRole }) => senderRole === "member")
    .map(({ body }) => body);
  const distinctBodies = new Set(storedBodies);
  const lostCount = sentBodies.filter((body) => !distinctBodies.has(body)).length;
  const duplicatedCount = storedBodies.length - distinctBodies.size;
  process.stdout.write(
    `sent=${sentBodies.length} lost=${lostCount} duplicated=${duplicatedCount}\n`,
  );

  expect(storedBodies).toEqual(sentBodies);
  await waitUntil(() => listAppMessages().length >= serverMessages.length, WAIT_OPTIONS);
  expect(listAppMessages()).toEqual(serverMessages);
  expect(cluster.countRunningServers()).toBe(2);
});
