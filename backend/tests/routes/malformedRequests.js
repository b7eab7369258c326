import fc from "fast-check";

const SEED = 20261012;
const RANDOM_VALUE_COUNT = 4;

const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  "",
  "9".repeat(40),
  "9999999999999.9999",
  "a".repeat(5000),
  "a\0b",
  "a\ud800b",
  "%'\"\\\r\n",
  "constructor",
  "2026-02-30",
  "0000-01-01",
  "9999-12-31",
  "0000-01-01T00:00:00Z",
  "00000000-0000-0000-0000-000000000000",
  [],
  { toString: null },
];

const MULTIPART_TYPE = "multipart/form-data; boundary=boundary";
const FILE_PART = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const MALFORMED_BODIES = [
  { contentType: "application/json", content: '{"name": ' },
  { contentType: "application/json", content: `${"[".repeat(20000)}${"]".repeat(20000)}` },
  { contentType: "application/json; charset=unknown", content: "{}" },
  { contentType: "text/plain", content: "{}" },
  { contentType: "multipart/form-data", content: "no boundary" },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART}truncated` },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART}\r\n--boundary--\r\n` },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART}%PDF-\0\r\n--boundary--\r\n` },
  { contentType: MULTIPART_TYPE, content: "--boundary\r\n\0: \r\n\r\n\r\n--boundary--\r\n" },
];

/** Returns the key path of every value nested in container, at any depth. */
function listKeyPaths(container, parentPath) {
  if (typeof container !== "object" || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) => [
    [...parentPath, key],
    ...listKeyPaths(value, [...parentPath, key]),
  ]);
}

function replaceValue(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingKeys.length > 0 ? replaceValue(container[key], remainingKeys, value) : value;
  return copy;
}

function listFieldVariants(request, keyPath, seed) {
  const validValue = keyPath.reduce((container, key) => container[key], request);
  const values = [
    ...MALFORMED_VALUES,
    ...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed, numRuns: RANDOM_VALUE_COUNT }),
    [validValue, validValue],
    `${validValue}\0`,
    `${validValue}\udc00`,
  ];
  return values.map((value) => ({
    label: `${keyPath.join(".")} = ${JSON.stringify(value)?.slice(0, 60)}`,
    request: replaceValue(request, keyPath, value),
  }));
}

/** Returns `{ label, request }` for copies of a valid request, each with one part malformed. */
export function listMalformedRequests(request) {
  const hasBody = request.method !== "GET";
  const keyPaths = ["params", "query", "body"].flatMap((part) =>
    listKeyPaths(request[part], [part]),
  );
  if (hasBody) keyPaths.push(["body"]);
  const rawBodies = hasBody && request.method !== "SOCKET" ? MALFORMED_BODIES : [];
  return [
    ...rawBodies.map((rawBody) => ({
      label: `${rawBody.contentType}: ${JSON.stringify(rawBody.content.slice(-40))}`,
      request: { ...request, rawBody },
    })),
    ...keyPaths.flatMap((keyPath, index) => listFieldVariants(request, keyPath, SEED + index)),
  ];
}
