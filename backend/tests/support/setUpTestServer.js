import { after, beforeEach } from "node:test";
import { startTestServer } from "./testServer.js";
import { TEST_TIME } from "./testTime.js";

/** Starts one server for the calling test file, and resets its clock before each test. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.setTime(TEST_TIME));
  after(() => server.stop());
  return server;
}
