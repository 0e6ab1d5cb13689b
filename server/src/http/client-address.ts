import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

/**
 * Returns the address that throttles count by. Each trusted proxy appends its peer to X-Forwarded-For, so only that
 * many entries from the end are trusted. An IPv6 client controls a whole /64, which counts as one address.
 */
export function getClientAddress(
  { headers, socket }: Pick<IncomingMessage, 'headers' | 'socket'>,
  trustedProxyCount: number,
): string {
  const hops = [...(headers['x-forwarded-for']?.toString().split(',') ?? []), socket.remoteAddress];
  const hop = hops[Math.max(0, hops.length - 1 - trustedProxyCount)] ?? '';
  // Some proxies append the client's port.
  const text = hop.trim().replace(/^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(text)) return text;
  const address = ipaddr.process(text);
  return (address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`) : address).toString();
}
