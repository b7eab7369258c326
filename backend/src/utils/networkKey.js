import ipaddr from "ipaddr.js";

const IPV6_PREFIX_PART_COUNT = 4;

/**
 * Returns the rate limit subject for ipAddress: an IPv4 address, or the /64 prefix of an IPv6
 * address, because one subscriber controls a whole prefix. Other text is returned unchanged.
 */
export function getNetworkKey(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  if (address.kind() === "ipv4") return address.toString();
  return address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(":");
}
