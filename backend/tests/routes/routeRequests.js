// request: { method, path, params, query, body, file, createHeaders }, with optional
// `rawBody: { contentType, content }` to send in place of the encoded body.
import { randomUUID } from "node:crypto";
import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { createTestAdvisor } from "../support/advisorThreads.js";
import { openSocket, waitForEvent } from "../support/socketClient.js";

const PATH_PARAMETER_PATTERN = /(?<=\/):(\w+)/g;

/** The optional settings without which some routes refuse every request. */
export const FULL_ENVIRONMENT = {
  APPLE_APP_ID: "ABCDE12345.com.bideworth.app",
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill("AB").join(":"),
  BILLING_CHECKOUT_URL: "https://bideworth.example/checkout",
  BILLING_SECRET: "billing-secret-of-at-least-32-characters",
};

/** Returns a deep copy of inputs in which each ":name" string is values[name], where that exists. */
function fillPlaceholders(inputs, values) {
  return JSON.parse(JSON.stringify(inputs), (key, value) =>
    typeof value === "string" && value.startsWith(":") ? (values[value.slice(1)] ?? value) : value,
  );
}

/** Creates an owner, an advisor and the row's fixture. Returns them with the row's valid request. */
export async function prepareRoute(server, routeName, row) {
  const owner = await server.createMember({ displayName: "Alex", plan: "expert" });
  const advisor = await createTestAdvisor(server);
  const fixtureValues = (await row.fixture?.({ server, owner, advisor })) ?? {};

  const [method, path] = routeName.split(" ");
  const params = Object.fromEntries(
    [...path.matchAll(PATH_PARAMETER_PATTERN)].map(([placeholder, name]) => [name, placeholder]),
  );
  const values = { ...fixtureValues, ownerId: owner.userId };
  const inputs = fillPlaceholders({ params, query: row.query, body: row.body }, values);
  const request = { ...inputs, method, path, file: row.file, createHeaders: row.createHeaders };
  return { owner, advisor, fixtureValues, request };
}

function formatText(value) {
  return typeof value === "string" ? value : String(JSON.stringify(value));
}

/** Unlike encodeURIComponent, this accepts a lone surrogate. */
function encodePathSegment(value) {
  return Buffer.from(formatText(value)).toString("hex").replace(/../g, "%$&");
}

/** An array becomes a repeated key. */
function listTextFields(fields) {
  return Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, formatText(item)]),
  );
}

function encodeBody({ body, file }) {
  if (file === undefined) return { contentType: "application/json", content: JSON.stringify(body) };
  const content = new FormData();
  for (const [name, text] of listTextFields(body)) content.append(name, text);
  content.append("file", new Blob([file]));
  return { content };
}

async function sendHttpRequest(server, token, request) {
  const { method, params, query, rawBody, createHeaders } = request;
  const { contentType, content } = rawBody ?? encodeBody(request);
  const path = request.path.replace(PATH_PARAMETER_PATTERN, (_, name) =>
    encodePathSegment(params[name]),
  );
  const response = await fetch(
    `${server.url}${path}?${new URLSearchParams(listTextFields(query))}`,
    {
      method,
      body: content,
      redirect: "manual",
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(contentType && { "Content-Type": contentType }),
        ...createHeaders?.(server, content),
      },
    },
  );
  const text = await response.text();
  const errorCode = response.status >= 400 ? JSON.parse(text).code : undefined;
  return { status: response.status, errorCode, text };
}

async function exchangeEvent(server, token, { path: eventName, body }) {
  const socket = await openSocket(server.url, token);
  socket.emit(eventName, body);
  const reply = await waitForEvent(socket, eventName.replace(/:.*/, ":ack"));
  socket.close();
  return reply;
}

async function sendSocketEvent(server, token, request) {
  const reply = await exchangeEvent(server, token, request).catch((error) => ({
    error: error.data,
  }));
  const errorCode = "error" in reply ? reply.error.code : undefined;
  return { status: ERROR_STATUSES[errorCode] ?? 200, errorCode, text: JSON.stringify(reply) };
}

/** Returns `{ status, errorCode, text }`. A socket reply has the status of its error code. */
export function sendRequest(server, token, request) {
  const send = request.method === "SOCKET" ? sendSocketEvent : sendHttpRequest;
  const { body } = fillPlaceholders({ body: request.body }, { newId: randomUUID() });
  return send(server, token, { ...request, body });
}
