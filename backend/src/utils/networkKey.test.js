import assert from "node:assert/strict";
import { test } from "node:test";
import { getNetworkKey } from "./networkKey.js";

test("getNetworkKey is equal within one IPv6 /64 prefix", () => {
  assert.equal(getNetworkKey("2001:db8:0:1::1"), getNetworkKey("2001:db8:0:1:a:b:c:d"));
});

test("getNetworkKey differs between IPv6 /64 prefixes", () => {
  assert.notEqual(getNetworkKey("2001:db8:0:1::1"), getNetworkKey("2001:db8:0:2::1"));
});

test("getNetworkKey returns the IPv4 address of an IPv4-mapped address", () => {
  assert.equal(getNetworkKey("::ffff:192.0.2.1"), "192.0.2.1");
});
