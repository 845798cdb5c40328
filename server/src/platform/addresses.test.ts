import { expect, it } from 'vitest';
import { lanAddress } from './addresses';

const at = (address, more = {}) => [{ address, family: 'IPv4', internal: false, ...more }];
const loopback = at('127.0.0.1', { internal: true });

it('finds the address that a phone on the same network can reach', () => {
  const adapters = {
    lo: loopback,
    docker0: at('172.17.0.1'),
    utun3: at('10.8.0.2'),
    eth0: at('203.0.113.5'),
    wlan0: [...at('fe80::1', { family: 'IPv6' }), ...at('192.168.1.20')],
  };
  expect(lanAddress(adapters)).toBe('192.168.1.20');
});

it('finds none on a machine with no network', () => {
  expect(lanAddress({ lo: loopback, eth0: at('169.254.3.4') })).toBeUndefined();
});
