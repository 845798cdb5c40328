import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP listener on loopback. Returns the list that its mail, unwrapped, arrives in. `options` are smtp-server's. */
export async function listenForMail(port, options = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, done) {
      received.push((await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '='));
      done();
    },
    ...options,
  });
  // A sender that distrusts the certificate hangs up, which is an error to the listener.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  return received;
}
