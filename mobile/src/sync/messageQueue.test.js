import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { sendMessage } from "../services/messageService";
import { isSocketConnected } from "../services/socket";
import { registerAdapters } from "../utils/adapterRegistry";
import { enqueueTextMessage, retryMessage, useMessageQueueStore } from "./messageQueue";

jest.mock("../services/messageService");
jest.mock("../services/socket", () => ({
  isSocketConnected: jest.fn(),
  subscribeToSocketEvent: () => () => {},
}));
jest.useFakeTimers();
registerAdapters({ clock: { getNow: () => new Date() }, ids: { createUuid: randomUUID } });

const listQueuedMessages = () => useMessageQueueStore.getState().items;
const listStates = () => listQueuedMessages().map((message) => message.state);
const listAttempts = () => sendMessage.mock.calls.map(([message]) => message);

beforeEach(async () => {
  isSocketConnected.mockReturnValue(true);
  sendMessage.mockReset().mockRejectedValue({ code: "internal_error" });
  await enqueueTextMessage({ threadId: "thread", body: "First" });
  await enqueueTextMessage({ threadId: "thread", body: "Second" });
});

test("every attempt uses the same clientId", async () => {
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  const [{ clientId }] = listQueuedMessages();
  expect(listAttempts()).toMatchObject(Array(7).fill({ clientId }));
});

test("exhausted retries fail the message and those behind it", async () => {
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listStates()).toEqual(["failed", "failed"]);
});

test("no message fails while the socket is disconnected", async () => {
  isSocketConnected.mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listStates()).toEqual(["sending", "sending"]);
});

test("retrying a later message sends the failed messages in order", async () => {
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  sendMessage.mockReset().mockResolvedValue({});
  await retryMessage(listQueuedMessages()[1]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listAttempts()).toMatchObject([{ body: "First" }, { body: "Second" }]);
});
