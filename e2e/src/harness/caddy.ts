import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir } from '@tracker/server/testing/server';
import { onTestFinished, vi } from 'vitest';

/**
 * Caddy as the docs set it up, until the test ends. It listens on loopback alone and is given its certificate, with
 * no admin endpoint, and nothing asked of the network or put in the machine's trust store.
 */
export async function startCaddy(port, upstreamUrl, { certFile, keyFile }) {
  const home = scratchDir();
  const config = join(home, 'Caddyfile');
  writeFileSync(
    config,
    `{
      admin off
      auto_https off
      ocsp_stapling off
      skip_install_trust
    }
    https://127.0.0.1:${port} {
      bind 127.0.0.1
      tls ${certFile} ${keyFile}
      reverse_proxy ${new URL(upstreamUrl).host}
    }`,
  );
  const caddy = spawn('caddy', ['run', '--config', config], { env: { PATH: process.env.PATH, HOME: home } });
  const closed = once(caddy, 'close');
  onTestFinished(async () => void (caddy.kill('SIGKILL'), await closed));
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));
  await vi.waitFor(
    () => {
      if (!log.includes('serving initial configuration')) throw new Error(`Caddy did not start: ${log}`);
    },
    { timeout: 20_000 },
  );
}
