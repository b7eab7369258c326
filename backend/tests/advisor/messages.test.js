import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createSamplePdf,
  createSampleVoiceClip,
} from "@bideworth/dev-backend/fakes/sampleFiles.js";
import sharp from "sharp";
import { listFiles } from "../../src/repositories/vault/fileRepository.js";
import { listAlerts } from "../../src/services/settings/alertService.js";
import { createThread, getMessages, postMedia, postText } from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

const listSequences = (messages) => messages.map((message) => message.sequence);
const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function getUnreadCount(member) {
  const { body } = await member.client.get("/home");
  return body.priorityActions.find((item) => item.type === "advisor_message")?.unreadCount ?? 0;
}

const longThread = await createThread(server);
await Promise.all(
  createRange(1, 120).map((index) =>
    postText(index % 2 ? longThread.member : longThread.advisor, "Hello").expect(201),
  ),
);

test("the default page is the newest 50 of concurrently sent messages, with no gap", async () => {
  assert.deepEqual(listSequences(await getMessages(longThread.member)), createRange(71, 120));
});

test("beforeSequence returns the preceding page", async () => {
  const messages = await getMessages(longThread.member, { beforeSequence: 21 });
  assert.deepEqual(listSequences(messages), createRange(1, 20));
});

test("afterSequence returns the following page", async () => {
  const messages = await getMessages(longThread.advisor, { afterSequence: 10 });
  assert.deepEqual(listSequences(messages), createRange(11, 60));
});

test("the largest afterSequence returns an empty page", async () => {
  assert.deepEqual(await getMessages(longThread.member, { afterSequence: 2 ** 31 - 1 }), []);
});

test("concurrent sends with one clientId store one message", async () => {
  const { member } = await createThread(server);
  const clientId = randomUUID();
  await Promise.all(createRange(1, 5).map(() => postText(member, "Hello", clientId).expect(201)));
  assert.deepEqual(listSequences(await getMessages(member)), [1]);
});

test("concurrent uploads with one clientId store one file", async () => {
  const { member } = await createThread(server);
  const fields = { clientId: randomUUID() };
  await Promise.all(
    createRange(1, 3).map(() => postMedia(member, createSamplePdf(), fields).expect(201)),
  );
  assert.equal((await listFiles(server.database, member.userId)).length, 1);
});

test("the advisor downloads a file under its original name", async () => {
  const { member, advisor } = await createThread(server);
  await postMedia(member, createSamplePdf()).expect(201);
  const [{ fileName, mediaUrl }] = await getMessages(advisor);
  const { body } = await advisor.client.get(`/advisor-api${mediaUrl}`).expect(200);
  assert.deepEqual([fileName, body], ["März 2026 (1).pdf", Buffer.from(createSamplePdf())]);
});

test("a geotagged photo reaches the advisor without its metadata", async () => {
  const { member, advisor } = await createThread(server);
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .withExif({ IFD3: { GPSMapDatum: "WGS-84", GPSLatitude: "40/1 25/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { body: message } = await postMedia(member, photo).expect(201);
  const { body } = await advisor.client.get(`/advisor-api${message.mediaUrl}`).expect(200);
  assert.deepEqual([photo.includes("WGS-84"), body.includes("WGS-84")], [true, false]);
});

test("a voice note's duration comes from its file", async () => {
  const { member } = await createThread(server);
  const { body } = await postMedia(member, createSampleVoiceClip(42), {
    kind: "voice",
    durationSec: 1,
  });
  assert.equal(body.durationSec, 42);
});

const REFUSED_REQUESTS = [
  ["blank text", "invalid_request", (member) => postText(member, " \n")],
  ["text over 4,000 characters", "invalid_request", (member) => postText(member, "a".repeat(4001))],
  ["text with NUL", "invalid_request", (member) => postText(member, "a\0")],
  ["a text file named .pdf", "file_type_unsupported", (member) => postMedia(member, "Plain text")],
  [
    "a 6-minute voice note",
    "voice_clip_too_long",
    (member) => postMedia(member, createSampleVoiceClip(360), { kind: "voice" }),
  ],
];

for (const [description, expectedCode, sendRequest] of REFUSED_REQUESTS) {
  test(`${description} is refused with ${expectedCode}`, async () => {
    assert.equal((await sendRequest(longThread.member)).body.code, expectedCode);
  });
}

test("an Advanced member cannot send text", async () => {
  const { member } = await createThread(server, { plan: "advanced" });
  assert.equal((await postText(member, "Hello")).body.code, "plan_required");
});

test("an Advanced member cannot send a file", async () => {
  const { member } = await createThread(server, { plan: "advanced" });
  assert.equal((await postMedia(member, createSamplePdf())).body.code, "plan_required");
});

test("a Starter member can read the advisor's messages", async () => {
  const { member, advisor } = await createThread(server, { plan: "starter" });
  await postText(advisor, "Hello");
  assert.equal((await getMessages(member))[0].body, "Hello");
});

test("Priority Actions counts only the advisor's messages after the read marker", async () => {
  const { member, advisor } = await createThread(server);
  for (const sender of [advisor, advisor, member]) await postText(sender, "Hello");
  await member.client.put(`${member.threadPath}/read`).send({ sequence: 1 }).expect(204);
  assert.equal(await getUnreadCount(member), 1);
});

test("a read marker past the last message does not hide later messages", async () => {
  const { member, advisor } = await createThread(server);
  await member.client.put(`${member.threadPath}/read`).send({ sequence: 99 }).expect(204);
  await postText(advisor, "Hello");
  assert.equal(await getUnreadCount(member), 1);
});

test("each run of unread messages raises one alert", async () => {
  const { member, advisor } = await createThread(server);
  await postText(advisor, "First run");
  await postText(advisor, "First run");
  await member.client.put(`${member.threadPath}/read`).send({ sequence: 2 });
  await postText(advisor, "Second run");
  const alerts = await listAlerts(server.dependencies, member);
  assert.deepEqual(
    alerts.map((alert) => alert.type),
    ["advisor_message", "advisor_message"],
  );
});

for (const [sequence, isRead] of [
  [1, false],
  [2, true],
]) {
  test(`reading ${sequence} of 2 messages leaves their alert with isRead ${isRead}`, async () => {
    const { member, advisor } = await createThread(server);
    await postText(advisor, "First");
    await postText(advisor, "Second");
    await member.client.put(`${member.threadPath}/read`).send({ sequence }).expect(204);
    const [alert] = (await member.client.get("/alerts")).body.alerts;
    assert.equal(alert.isRead, isRead);
  });
}
