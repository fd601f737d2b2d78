import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address unchanged, and the /64 prefix of an IPv6 address: one subscriber's. */
export function getNetworkId(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
