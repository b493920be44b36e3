import { expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/dry_run',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Dry Run <no-reply@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET is required/s
  );
});

it.each([
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['DATABASE_URL', 'localhost'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', 'http'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('listens on the loopback address and trusts no proxy by default', () => {
  const config = parseConfig({ ...ENVIRONMENT, PORT: '', TRUST_PROXY: '' });

  expect(config).toEqual({ ...ENVIRONMENT, HOST: '127.0.0.1', PORT: 3000 });
});
