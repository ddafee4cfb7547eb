import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { lastCode, newPhone, signUp } from '../support/builders';
import { outcome, tally } from '../support/client';
import { startTestServer } from '../support/server';
import { NOW } from '../support/time';

const server = await serverForFile({ log: pino({ level: 'silent' }) });
const { guest } = server;

async function askCode(identifier = newPhone()) {
  await guest.must.post('/auth/codes', { identifier });
  const code = lastCode(server, identifier);
  const enter = (typed) =>
    guest.post('/auth/sessions', { identifier, code: typed });
  return { code, enter, wrong: code === '000000' ? '000001' : '000000' };
}

test('any spelling of a phone or e-mail opens the same account', async () => {
  const byPhone = await signUp(server, 'Ana', '(11) 98765-4321');
  expect((await signUp(server, 'Ana', '+55 011 98765.4321')).id).toBe(
    byPhone.id,
  );
  const byMail = await signUp(server, 'Bia', 'Bia@Example.com');
  expect((await signUp(server, 'Bia', ' bia@example.COM')).id).toBe(byMail.id);
});

test('a code works once, with a hyphen or spaces in it', async () => {
  const { code, enter } = await askCode();
  expect(outcome(await enter(` ${code.slice(0, 3)}-${code.slice(3)} `))).toBe(
    '200',
  );
  expect(outcome(await enter(code))).toBe('422 code_expired');
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [await askCode(), await askCode()];
  server.clock.hold(addMinutes(NOW, 9.99));
  expect(outcome(await early.enter(early.code))).toBe('200');
  server.clock.hold(addMinutes(NOW, 10));
  expect(outcome(await late.enter(late.code))).toBe('422 code_expired');
});

test('forty parallel guesses get five tries', async () => {
  const { code, wrong, enter } = await askCode();
  const answers = await Promise.all(
    Array.from({ length: 40 }, () => enter(wrong)),
  );
  expect(tally(answers)).toEqual({
    '422 code_wrong': 5,
    '422 code_expired': 35,
  });
  expect(outcome(await enter(code))).toBe('422 code_expired');
});

test('a phone gets 15 wrong tries a day and 5 codes an hour', async () => {
  const identifier = newPhone();
  for (let round = 0; round < 3; round++) {
    const { wrong, enter } = await askCode(identifier);
    for (let guess = 0; guess < 5; guess++) await enter(wrong);
  }
  const { code, enter } = await askCode(identifier);
  expect(outcome(await enter(code))).toBe('429 too_many_wrong_codes');
  await askCode(identifier);
  expect(outcome(await guest.post('/auth/codes', { identifier }))).toBe(
    '429 too_many_codes',
  );
});

test('a phone typed into a profile opens no account and blocks nobody', async () => {
  const phone = newPhone();
  const typist = await signUp(server, 'Caio', 'caio@example.com');
  await typist.must.patch('/me', { phone });
  expect((await signUp(server, 'Dora', phone)).id).not.toBe(typist.id);
});

test('neither a code nor a token is stored as it is', async () => {
  const { code } = await askCode();
  const { token } = await signUp(server);
  const stored = JSON.stringify([
    await server.sql('select key, code_hash from codes'),
    await server.sql('select token_hash from sessions'),
  ]);
  expect(stored).not.toContain(code);
  expect(stored).not.toContain(token);
});

test('a sign-in lapses after 90 idle days, or on signing out', async () => {
  const [busy, idle, leaving] = [
    await signUp(server),
    await signUp(server),
    await signUp(server),
  ];
  await leaving.must.delete('/auth/sessions/current');
  expect(outcome(await leaving.get('/me'))).toBe('401 signed_out');
  server.clock.hold(addDays(NOW, 89));
  await busy.must.get('/me');
  server.clock.hold(addDays(NOW, 90));
  expect(outcome(await busy.get('/me'))).toBe('200');
  expect(outcome(await idle.get('/me'))).toBe('401 signed_out');
});

test('a refusal names the field, the cause and the limit', async () => {
  const user = await signUp(server);
  expect(
    (await user.patch('/me', { name: 'a'.repeat(81), phone: '98765-4321' }))
      .body.error,
  ).toEqual({
    code: 'invalid_input',
    message:
      'name has too many characters (80). phone lacks the area code (DDD).',
    fields: {
      name: { code: 'too_long', limit: 80 },
      phone: { code: 'phone_missing_ddd' },
    },
  });
  expect((await guest.post('/auth/codes', {})).body.error.fields).toEqual({
    identifier: { code: 'required' },
  });
});

test('a sign-in concurrent with a deletion leaves no session on the deleted account', async () => {
  for (let attempt = 0; attempt < 5; attempt++) {
    const { identifier, post } = await signUp(server);
    await server.guest.must.post('/auth/codes', { identifier });
    await Promise.all([
      post('/me/deletion', { confirmation: 'EXCLUIR' }),
      server.guest.must.post('/auth/sessions', {
        identifier,
        code: lastCode(server, identifier),
      }),
    ]);
  }
  expect(
    await server.sql(
      'select user_id from sessions join users on id = user_id where deletion_requested_at is not null',
    ),
  ).toEqual([]);
});

test('a code request gets the same reply before and after the account exists', async () => {
  const identifier = newPhone();
  const replyWithoutAccount = await guest.post('/auth/codes', { identifier });
  await signUp(server, 'Ana', identifier);
  expect(await guest.post('/auth/codes', { identifier })).toEqual(
    replyWithoutAccount,
  );
});

test('a code that cannot be delivered gives 503 and does not count toward the limit', async () => {
  const identifier = newPhone();
  const sendMessage = vi.spyOn(server.outbox, 'send');
  for (let attempt = 0; attempt < 5; attempt++) {
    sendMessage.mockRejectedValueOnce(new Error('SMPP connection closed'));
    expect(outcome(await guest.post('/auth/codes', { identifier }))).toBe(
      '503 code_not_sent',
    );
  }
  expect(outcome(await guest.post('/auth/codes', { identifier }))).toBe('200');
});

test('a server without an SMS gateway offers e-mail only', async () => {
  const mailOnlyServer = await startTestServer({ adapters: { sms: null } });
  onTestFinished(() => mailOnlyServer.stop());
  const { must, post } = mailOnlyServer.guest;
  expect(await must.get('/auth/channels')).toEqual({ email: true, sms: false });
  expect(outcome(await post('/auth/codes', { identifier: newPhone() }))).toBe(
    '422 sms_unavailable',
  );
});
