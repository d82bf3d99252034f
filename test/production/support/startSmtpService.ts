import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export function createSmtpRefusal(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** A loopback SMTP server that keeps its mail, parsed. `options` are those of `smtp-server`. */
export async function startSmtpService(options = {}) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    logger: false,
    async onData(stream, { envelope, user }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ recipients, user, ...(await PostalMime.parse(await buffer(stream))) });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate resets the connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { port: listener.address().port, mails, close: () => server.close() };
}
