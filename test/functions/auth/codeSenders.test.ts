import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { describeError } from '../../../functions/src/services/describeError';
import { createGatewaySmsSender } from '../../../functions/src/services/gatewaySmsSender';
import { createSmtpEmailSender } from '../../../functions/src/services/smtpEmailSender';

const CODE = '042917';

async function listenOnLoopback(server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

function setVariables(variables) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
}

afterEach(() => jest.restoreAllMocks());

describe('the SMTP sender', () => {
  const sender = createSmtpEmailSender();
  const receivedEmails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? new Error(`${address} is unknown`) : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedEmails.push({ recipients, source: await readText(stream) });
      callback();
    },
  });
  let host;

  beforeAll(async () => {
    host = await listenOnLoopback(smtpServer.server);
  });
  beforeEach(() => {
    setVariables({
      SMTP_URL: `smtp://barsati:p%40ss@${host}`,
      EMAIL_FROM: 'Barsati <codes@example.com>',
    });
  });
  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

  test('authenticates and delivers the code', async () => {
    await sender.sendCode('seeker@example.com', CODE);

    const [{ recipients, source }] = receivedEmails;
    expect(recipients).toEqual(['seeker@example.com']);
    expect(source).toContain('From: Barsati <codes@example.com>');
    expect(source).toContain(`Subject: ${CODE} is your Barsati sign-in code`);
    expect(source).toContain('It works for 10 minutes.');
  });

  test('rejects an unknown recipient with an error whose description has no address', async () => {
    const description = await sender.sendCode('unknown@example.com', CODE).catch(describeError);

    expect(description).toEqual({ name: 'Error', code: 'EENVELOPE', responseCode: 550 });
  });

  test.each(['SMTP_URL', 'EMAIL_FROM'])('names a missing %s', async (name) => {
    setVariables({ [name]: undefined });

    const description = await sender.sendCode('seeker@example.com', CODE).catch(describeError);

    expect(description).toEqual({ message: `The environment variable ${name} is not set` });
  });
});

describe('the SMS sender', () => {
  const sendCode = () => createGatewaySmsSender().sendCode('+919876543210', CODE);
  const handleRequest = jest.fn();
  const gateway = createServer(handleRequest);
  let origin;

  beforeAll(async () => {
    origin = `http://${await listenOnLoopback(gateway)}`;
  });
  beforeEach(() => {
    setVariables({ SMS_GATEWAY_URL: `${origin}/send?key=secret&to={recipient}&message={text}` });
  });
  afterAll(() => {
    gateway.closeAllConnections();
    return once(gateway.close(), 'close');
  });

  test('fills the URL template with the encoded recipient and text', async () => {
    handleRequest.mockImplementation((_request, response) => response.end('queued'));

    await sendCode();

    const [{ method, url }] = handleRequest.mock.lastCall;
    expect(method).toBe('GET');
    expect(Object.fromEntries(new URL(url, origin).searchParams)).toEqual({
      key: 'secret',
      to: '+919876543210',
      message: `${CODE} is your Barsati sign-in code. It works for 10 minutes. Never share it with anyone.`,
    });
  });

  test('rejects when the gateway replies with an error status', async () => {
    handleRequest.mockImplementation((_request, response) => response.writeHead(402).end());

    await expect(sendCode()).rejects.toMatchObject({ responseCode: 402 });
  });

  test('rejects when the timeout ends before the gateway replies', async () => {
    const timeoutController = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    handleRequest.mockImplementation(() => timeoutController.abort());

    await expect(sendCode()).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('names a missing SMS_GATEWAY_URL', async () => {
    setVariables({ SMS_GATEWAY_URL: undefined });

    await expect(sendCode()).rejects.toThrow('SMS_GATEWAY_URL is not set');
  });

  test('rejects a template that lacks a placeholder', async () => {
    setVariables({ SMS_GATEWAY_URL: `${origin}/send?to={recipient}` });

    await expect(sendCode()).rejects.toThrow('SMS_GATEWAY_URL must contain {recipient} and {text}');
  });
});
