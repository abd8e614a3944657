import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const requiredVariables = {
  DATABASE_URL: 'postgres://user:password@db.example/stories',
  PUBLIC_URL: 'https://stories.example/',
  SECRET_KEY: 'a'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'hello@stories.example',
  MEDIA_DIRECTORY: '/srv/media',
};

test('applies the defaults, and treats an empty group as absent', () => {
  expect(readConfig({ ...requiredVariables, PORT: '', AI_BASE_URL: '' })).toEqual({
    ...requiredVariables,
    PUBLIC_URL: 'https://stories.example',
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each(Object.keys(requiredVariables))('has no default for %s', (name) => {
  expect(() => readConfig({ ...requiredVariables, [name]: undefined })).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db.example'],
  ['PORT', 'hunter2'],
  ['SECRET_KEY', 'hunter2'],
  ['SMTP_URL', 'hunter2'],
  ['TRUST_PROXY', 'hunter2'],
  ['APP_STORE_PRIVATE_KEY_FILE', 'hunter2'],
  ['APP_STORE_PRIVATE_KEY_FILE', import.meta.dirname],
  ['APP_STORE_ROOT_CERTIFICATE_FILES', import.meta.filename],
])('names an invalid %s without printing its value', (name, value) => {
  expect(() => readConfig({ ...requiredVariables, [name]: value })).toThrow(
    new RegExp(`^(?!.*hunter2).*${name} is invalid`),
  );
});

test.each([
  { variables: { AI_TEXT_MODEL: 'model' }, missingName: 'AI_BASE_URL' },
  { variables: { AI_BASE_URL: 'https://ai.example', AI_PROVIDER_NAME: 'AI' }, missingName: 'AI_TEXT_MODEL' },
  { variables: { APP_STORE_BUNDLE_ID: 'com.example' }, missingName: 'APP_STORE_KEY_ID' },
  { variables: { PLAY_PACKAGE_NAME: 'com.example' }, missingName: 'PLAY_SERVICE_ACCOUNT_FILE' },
])('names $missingName in an incomplete group', ({ variables, missingName }) => {
  expect(() => readConfig({ ...requiredVariables, ...variables })).toThrow(`${missingName} is not set`);
});

test('reads TRUST_PROXY as a list', () => {
  expect(readConfig({ ...requiredVariables, TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    'loopback',
    '10.0.0.0/8',
  ]);
});
