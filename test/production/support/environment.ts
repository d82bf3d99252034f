import { generateKeyPairSync, randomBytes } from 'node:crypto';

/** The required settings. Every service is on loopback. */
export const minimalEnvironment = {
  DATABASE_URL: 'postgres://app@127.0.0.1/app',
  PUBLIC_URL: 'https://shouldi.example',
  APP_SECRET: randomBytes(32).toString('base64'),
  OPERATOR_NAME: 'Example Operator',
  OPERATOR_EMAIL: 'support@shouldi.example',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'hello@shouldi.example',
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'test-key-id',
  S3_SECRET_ACCESS_KEY: 'test-secret-key',
};

export const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function buildServiceAccount(tokenUrl) {
  return {
    project_id: 'test-project',
    client_email: 'push@test-project.example',
    private_key: serviceAccountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: tokenUrl,
  };
}
