import { defaultSettings } from '@pov/server';
import { isSupportedCountry } from 'libphonenumber-js';
import { boolean, object, string } from 'yup';
import {
  createIntegerSetting,
  createListSetting,
  createPatternSetting,
  createTextSetting,
  createUrlSetting,
  isAddressRange,
  isServiceAccountJson,
  isStrongSecret,
  secureOriginSetting,
} from './fields';

const required = '${path} is required.';
const defaultAppId = 'app.photoopinionvoting';
const { signInLimits } = defaultSettings;

const emailSetting = string().email('${path} must be an email address.');
const appIdSetting = createPatternSetting('a reverse domain name', /^[\w-]+(\.[\w-]+)+$/);

function createChoiceSetting<const Value extends string>(values: Value[]) {
  return string<Value>().oneOf(values, '${path} must be one of: ${values}.');
}

/** docs/operations.md describes each variable. */
export const environmentSchema = object({
  DATABASE_URL: createUrlSetting('postgres://', 'postgresql://').required(required),
  // Votes can hold three connections, and jobs compete with requests for the others.
  DATABASE_POOL_SIZE: createIntegerSetting(4, 1000).default(defaultSettings.databasePoolSize),
  DATABASE_QUERY_TIMEOUT_MS: createIntegerSetting(1000).default(
    defaultSettings.databaseQueryTimeoutMs,
  ),
  HOST: string().default('0.0.0.0'),
  PORT: createIntegerSetting(0, 65_535).default(3000),
  PUBLIC_URL: secureOriginSetting.required(required),
  APP_SECRET: createTextSetting(
    '32 or more random characters (openssl rand -hex 32)',
    isStrongSecret,
  ).required(required),
  OPERATOR_NAME: string().required(required),
  OPERATOR_EMAIL: emailSetting.required(required),
  TRUSTED_PROXIES: createListSetting('IP addresses or CIDR ranges', isAddressRange),
  LOG_LEVEL: createChoiceSetting(['debug', 'info', 'warn', 'error', 'silent']).default(
    defaultSettings.logLevel,
  ),

  SIGN_INS_PER_CONTACT_PER_HOUR: createIntegerSetting(1).default(signInLimits.perContactPerHour),
  SIGN_INS_PER_CONTACT_PER_DAY: createIntegerSetting(1).default(signInLimits.perContactPerDay),
  SIGN_INS_PER_ADDRESS_PER_HOUR: createIntegerSetting(1).default(
    signInLimits.perClientAddressPerHour,
  ),
  SIGN_INS_PER_DAY: createIntegerSetting(1).default(signInLimits.totalPerDay),

  SMTP_HOST: string().required(required),
  SMTP_PORT: createIntegerSetting(1, 65_535).default(587),
  SMTP_SECURITY: createChoiceSetting(['starttls', 'tls', 'none']).default('starttls'),
  SMTP_USER: string(),
  SMTP_PASSWORD: string(),
  MAIL_FROM: emailSetting.required(required),

  TWILIO_ACCOUNT_SID: createPatternSetting('AC and 32 hexadecimal digits', /^AC[\da-fA-F]{32}$/),
  TWILIO_AUTH_TOKEN: string(),
  TWILIO_SENDER: createPatternSetting(
    'an E.164 number or the SID of a messaging service',
    /^(\+\d{5,15}|MG[\da-fA-F]{32})$/,
  ),
  TWILIO_API_URL: secureOriginSetting.default('https://api.twilio.com'),
  SMS_COUNTRIES: createListSetting('ISO 3166 country codes', isSupportedCountry).uppercase(),

  S3_BUCKET: string().required(required),
  S3_ACCESS_KEY_ID: string().required(required),
  S3_SECRET_ACCESS_KEY: string().required(required),
  S3_REGION: string().default('us-east-1'),
  S3_ENDPOINT: createUrlSetting('https://', 'http://'),
  S3_FORCE_PATH_STYLE: boolean().typeError('${path} must be true or false.'),
  PHOTO_SCREENING: createChoiceSetting(['automatic', 'manual']).default('automatic'),

  FCM_SERVICE_ACCOUNT: createTextSetting(
    "the JSON of a service account's key file",
    isServiceAccountJson,
  ),
  FCM_API_URL: secureOriginSetting.default('https://fcm.googleapis.com'),

  POSTHOG_PROJECT_KEY: createPatternSetting('a project key, which starts with phc_', /^phc_/),
  POSTHOG_HOST: secureOriginSetting,
  POSTHOG_SECRET_KEY: string(),

  IOS_TEAM_ID: createPatternSetting('10 capital letters or digits', /^[A-Z\d]{10}$/),
  IOS_BUNDLE_ID: appIdSetting.default(defaultAppId),
  ANDROID_PACKAGE: appIdSetting.default(defaultAppId),
  ANDROID_CERT_FINGERPRINTS: createListSetting('SHA-256 fingerprints (AB:CD:…)', (item) =>
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(item),
  ).uppercase(),
});
