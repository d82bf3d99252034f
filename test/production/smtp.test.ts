import { expect, onTestFinished, test } from 'vitest';
import { createSmtpSender } from '../../production/src/adapters/createSmtpSender';
import { createSmtpRefusal, startSmtpService } from './support/startSmtpService';

const email = { to: 'ana@example.com', subject: 'Código', text: 'Plain', html: '<p>Rich</p>' };

async function setUpSender(serverOptions = {}, senderOptions = {}) {
  const { port, mails, close } = await startSmtpService(serverOptions);
  onTestFinished(close);
  const defaults = {
    host: '127.0.0.1',
    port,
    security: 'none',
    fromAddress: 'hello@shouldi.example',
  };
  return { mails, sendEmail: createSmtpSender({ ...defaults, ...senderOptions }) };
}

function refuseWith(responseCode, message) {
  return (_value, _session, done) => done(createSmtpRefusal(responseCode, message));
}

test('a mail arrives with its sender, subject and both bodies', async () => {
  const { sendEmail, mails } = await setUpSender();
  expect(await sendEmail(email)).toBe('sent');
  expect(mails).toMatchObject([
    {
      recipients: ['ana@example.com'],
      from: { name: 'Should I?', address: 'hello@shouldi.example' },
      subject: 'Código',
      text: expect.stringContaining('Plain'),
      html: expect.stringContaining('<p>Rich</p>'),
    },
  ]);
});

test('the sender authenticates with its user and password', async () => {
  const onAuth = ({ username, password }, _session, done) =>
    done(null, { user: { username, password } });
  const { sendEmail, mails } = await setUpSender({ onAuth }, { user: 'mailer', password: 'p@ss' });
  await sendEmail(email);
  expect(mails[0].user).toEqual({ username: 'mailer', password: 'p@ss' });
});

test('an address with a comma reaches no second recipient', async () => {
  const { sendEmail, mails } = await setUpSender();
  await Promise.allSettled([sendEmail({ ...email, to: 'ana@example.com, eve@example.com' })]);
  expect(mails.flatMap((mail) => mail.recipients)).not.toContain('eve@example.com');
});

test('an unknown mailbox is undeliverable', async () => {
  const { sendEmail } = await setUpSender({ onRcptTo: refuseWith(550, '5.1.1 No such user') });
  expect(await sendEmail(email)).toBe('undeliverable');
});

test.each([
  ['a temporary refusal', 'onRcptTo', 451, '4.3.0 Try later'],
  ['a denied relay', 'onRcptTo', 554, '5.7.1 Relay access denied'],
  ['a refused sender', 'onMailFrom', 550, 'Sender not verified'],
  ['a wrong password', 'onAuth', 535, 'Bad credentials'],
])('%s is thrown rather than blamed on the address', async (_, hookName, code, message) => {
  const credentials = hookName === 'onAuth' ? { user: 'mailer', password: 'wrong' } : {};
  const { sendEmail } = await setUpSender({ [hookName]: refuseWith(code, message) }, credentials);
  await expect(sendEmail(email)).rejects.toThrow(message);
});

test('nothing is sent in clear to a server without STARTTLS', async () => {
  const { sendEmail, mails } = await setUpSender({}, { security: 'starttls' });
  await expect(sendEmail(email)).rejects.toThrow('STARTTLS');
  expect(mails).toEqual([]);
});

test.each(['starttls', 'tls'])('an untrusted certificate is refused with %s', async (security) => {
  // smtp-server presents a self-signed certificate by default.
  const { sendEmail } = await setUpSender(
    { disabledCommands: [], secure: security === 'tls' },
    { security },
  );
  await expect(sendEmail(email)).rejects.toThrow('certificate');
});

test('a server that never greets times out', async () => {
  const { sendEmail } = await setUpSender({ onConnect() {} }, { timeoutMs: 100 });
  await expect(sendEmail(email)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
