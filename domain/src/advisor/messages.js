// A thread numbers its messages 1, 2, 3, ... in `sequence`, with no gap.
import { z } from "zod";
import { createTextSchema } from "../text/index.js";

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 50;

export const textMessageSchema = z.object({
  clientId: z.uuid(),
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});

/** Returns the union of both lists in sequence order. */
export function mergeMessages(messages, incomingMessages) {
  const messagesBySequence = new Map(
    [...messages, ...incomingMessages].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the last sequence before the first gap in messages, or 0 when messages is empty. */
export function getLastContiguousSequence(messages) {
  const lastMessage = messages.find(
    (message, index) => messages[index + 1]?.sequence !== message.sequence + 1,
  );
  return lastMessage?.sequence ?? 0;
}

/**
 * Returns the thread oldest first, as `{ key, timestamp }` with `message` or `task`. A task follows
 * the message numbered task.afterSequence, and queued messages come last.
 */
export function buildThreadEntries({ messages, tasks, queuedMessages }) {
  const createMessageEntry = (message) => ({
    key: message.clientId,
    timestamp: message.sentAt,
    message,
  });
  const firstSequence = messages[0]?.sequence ?? 1;
  const taskEntries = tasks
    .filter((task) => task.afterSequence >= firstSequence - 1)
    .map((task) => ({ key: task.id, timestamp: task.createdAt, task }));
  const getPosition = ({ message, task }) => message?.sequence ?? task.afterSequence + 0.5;
  const storedEntries = [...messages.map(createMessageEntry), ...taskEntries].sort(
    (first, second) => getPosition(first) - getPosition(second),
  );

  const storedKeys = new Set(storedEntries.map((entry) => entry.key));
  const queuedEntries = queuedMessages
    .filter((message) => !storedKeys.has(message.clientId))
    .map(createMessageEntry);
  return [...storedEntries, ...queuedEntries];
}
