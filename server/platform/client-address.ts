import { once } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { isIPv6 } from 'node:net';

/** One subscriber is given all the addresses that share these first 64 bits. */
const SUBSCRIBER_GROUPS = 4;

/** The name under which limits count a network address. */
export function clientAt(address = ''): string {
  if (!isIPv6(address) || !ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.IPv6.parse(address);
  return parsed.isIPv4MappedAddress()
    ? parsed.toIPv4Address().toString()
    : parsed.parts.slice(0, SUBSCRIBER_GROUPS).join(':');
}

/** Counts what each client holds at once, such as sockets. Release even a refused hold. */
export function limitHeldAtOnce(allowance: number) {
  const totals = new Map<string, number>();

  function adjust(client: string, change: number): number {
    const total = (totals.get(client) ?? 0) + change;
    if (total === 0) {
      totals.delete(client);
    } else {
      totals.set(client, total);
    }
    return total;
  }

  return (client: string, amount: number) => ({
    isAllowed: adjust(client, amount) <= allowance,
    release: once(() => adjust(client, -amount)),
  });
}
