import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Adapters for containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|tap|wg|tailscale|bridge)/i;
const PRIVATE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

export const isEveryAddress = (host: string): boolean => host === '0.0.0.0' || host === '::';

export const originOf = (host: string, port: number | string): string =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** This machine's likeliest address on the local network. */
export function lanAddress(adapters = networkInterfaces()): string | undefined {
  const found = Object.entries(adapters)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))
    .map(({ address }) => address);
  return found.find((address) => PRIVATE.test(address)) ?? found[0];
}
