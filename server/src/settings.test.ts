import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const SECRET = '0123456789abcdef'.repeat(4);

const validEnvironment = {
  DATABASE_URL: 'postgres://bluewren@localhost/bluewren',
  GATEWAY_URL: 'https://gateway.example.com/v1/',
  GATEWAY_API_KEY: SECRET,
  AGENCY_EVENT_SECRET: SECRET,
  TOKEN_SECRET: SECRET,
  FILE_ENCRYPTION_KEY: SECRET,
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'notices@example.com',
};

test('listens on loopback and counts days in Sydney by default', () => {
  expect(parseSettings(validEnvironment)).toMatchObject({
    HOST: '127.0.0.1',
    AGENCY_TIME_ZONE: 'Australia/Sydney',
  });
});

test.each(Object.keys(validEnvironment))('rejects a missing %s', (name) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: undefined })).toThrow(
    `"${name}" is required`,
  );
});

test.each([
  ['TOKEN_SECRET', 'changeme'],
  ['TOKEN_SECRET', 'ab'.repeat(32)],
  ['FILE_ENCRYPTION_KEY', SECRET.slice(0, 32)],
  ['GATEWAY_URL', 'http://gateway.example.com'],
  ['AGENCY_TIME_ZONE', 'Australia/Atlantis'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: value })).toThrow(name);
});

test('omits the value of an invalid DATABASE_URL from the error', () => {
  expect(() =>
    parseSettings({ ...validEnvironment, DATABASE_URL: 'mysql://role:secret@localhost' }),
  ).toThrow(/^Invalid settings: "DATABASE_URL" must start with postgres:\/\/$/);
});
