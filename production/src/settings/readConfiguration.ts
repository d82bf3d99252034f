import { defaultSettings, type Settings } from '@pov/server';
import type { ServiceAccount } from '../adapters/createAccessTokenCache';
import type { FcmOptions } from '../adapters/createFcmPushSender';
import type { PostHogOptions } from '../adapters/createPostHogMonitor';
import type { S3Options } from '../adapters/createS3PhotoStore';
import type { SmtpOptions } from '../adapters/createSmtpSender';
import type { TwilioOptions } from '../adapters/createTwilioSender';
import type { AppIdentities } from '../web/serveAssociationFiles';
import { splitList } from './fields';
import { validateEnvironment, type Environment } from './validateEnvironment';

/** An optional service is null when the operator has not configured it. */
export interface Configuration {
  databaseUrl: string;
  listen: { host: string; port: number };
  settings: Settings;
  smtp: SmtpOptions;
  s3: S3Options;
  photoScreening: Environment['PHOTO_SCREENING'];
  twilio: TwilioOptions | null;
  fcm: FcmOptions | null;
  postHog: PostHogOptions | null;
  apps: AppIdentities;
}

function readServerSettings(env: Environment): Settings {
  return {
    secret: env.APP_SECRET,
    publicUrl: env.PUBLIC_URL,
    smsCountries: splitList(env.SMS_COUNTRIES),
    signInLimits: {
      perContactPerHour: env.SIGN_INS_PER_CONTACT_PER_HOUR,
      perContactPerDay: env.SIGN_INS_PER_CONTACT_PER_DAY,
      perClientAddressPerHour: env.SIGN_INS_PER_ADDRESS_PER_HOUR,
      totalPerDay: env.SIGN_INS_PER_DAY,
    },
    operatorName: env.OPERATOR_NAME,
    operatorEmail: env.OPERATOR_EMAIL,
    trustedProxies: splitList(env.TRUSTED_PROXIES),
    databasePoolSize: env.DATABASE_POOL_SIZE,
    databaseQueryTimeoutMs: env.DATABASE_QUERY_TIMEOUT_MS,
    capacity: defaultSettings.capacity,
    logLevel: env.LOG_LEVEL,
  };
}

function readTwilioOptions(env: Environment): TwilioOptions | null {
  const {
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_SENDER: sender,
  } = env;
  if (!accountSid || !authToken || !sender) return null;
  return { apiUrl: env.TWILIO_API_URL, accountSid, authToken, sender };
}

function readFcmOptions(env: Environment): FcmOptions | null {
  if (!env.FCM_SERVICE_ACCOUNT) return null;
  const serviceAccount = JSON.parse(env.FCM_SERVICE_ACCOUNT) as ServiceAccount;
  return { apiUrl: env.FCM_API_URL, serviceAccount };
}

function readPostHogOptions(env: Environment): PostHogOptions | null {
  const { POSTHOG_HOST: host, POSTHOG_PROJECT_KEY: projectKey } = env;
  return host && projectKey ? { host, projectKey, secretKey: env.POSTHOG_SECRET_KEY } : null;
}

export function readConfiguration(variables: NodeJS.ProcessEnv): Configuration {
  const env = validateEnvironment(variables);
  return {
    databaseUrl: env.DATABASE_URL,
    listen: { host: env.HOST, port: env.PORT },
    settings: readServerSettings(env),
    smtp: {
      host: env.SMTP_HOST,
      port: env.SMTP_PORT,
      security: env.SMTP_SECURITY,
      user: env.SMTP_USER,
      password: env.SMTP_PASSWORD,
      fromAddress: env.MAIL_FROM,
    },
    s3: {
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      bucket: env.S3_BUCKET,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
      forcePathStyle: env.S3_FORCE_PATH_STYLE ?? Boolean(env.S3_ENDPOINT),
    },
    photoScreening: env.PHOTO_SCREENING,
    twilio: readTwilioOptions(env),
    fcm: readFcmOptions(env),
    postHog: readPostHogOptions(env),
    apps: {
      iosTeamId: env.IOS_TEAM_ID,
      iosBundleId: env.IOS_BUNDLE_ID,
      androidPackage: env.ANDROID_PACKAGE,
      androidFingerprints: splitList(env.ANDROID_CERT_FINGERPRINTS),
    },
  };
}
