import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { listMalformedRequests } from "./malformedRequests.js";
import { FULL_ENVIRONMENT, prepareRoute, sendRequest } from "./routeRequests.js";
import { ROUTE_TABLE } from "./table/index.js";

const server = await setUpTestServer({ environment: FULL_ENVIRONMENT });

/** A rate limit would refuse the request before the code under test reads it. */
async function sendWithoutRateLimit(token, request) {
  const response = await sendRequest(server, token, request);
  if (response.errorCode !== "rate_limited") return response;
  await server.database.query("DELETE FROM rate_limits");
  return sendRequest(server, token, request);
}

for (const [routeName, row] of Object.entries(ROUTE_TABLE)) {
  test(`${routeName} answers malformed input without a server error`, async () => {
    const { owner, advisor, request: validRequest } = await prepareRoute(server, routeName, row);
    const { token } = validRequest.path.startsWith("/advisor-api") ? advisor : owner;
    const failedLabels = [];
    for (const { label, request } of listMalformedRequests(validRequest)) {
      const { status } = await sendWithoutRateLimit(token, request);
      if (status >= 500) failedLabels.push(label);
    }
    assert.deepEqual(failedLabels, []);
  });
}
