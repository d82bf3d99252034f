import ipaddr from 'ipaddr.js';

/** Some proxies forward `203.0.113.7:51234` or `[2001:db8::7]:51234`. */
function stripPort(address: string): string {
  return ipaddr.isValid(address) ? address : address.replace(/^\[|\]?:\d+$|\]$/g, '');
}

/** The unit that rate limits count: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function normalizeClientAddress(address = ''): string {
  const host = stripPort(address);
  if (!ipaddr.isValid(host)) return 'unknown';
  const parsed = ipaddr.process(host);
  if (parsed instanceof ipaddr.IPv4) return parsed.toString();
  return `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
