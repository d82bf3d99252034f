import { createPrivateKey } from 'node:crypto';
import { isIP } from 'node:net';
import { number, string } from 'yup';
import type { ServiceAccount } from '../adapters/createAccessTokenCache';

/** `requirement` completes "NAME must be …". No message quotes the value, which may be a secret. */
export function createTextSetting(requirement: string, isValid: (value: string) => boolean) {
  return string().test(
    'format',
    `\${path} must be ${requirement}.`,
    (value) => !value || isValid(value),
  );
}

export function createPatternSetting(requirement: string, pattern: RegExp) {
  return createTextSetting(requirement, (value) => pattern.test(value));
}

export function splitList(value = ''): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

export function createListSetting(itemsName: string, isValidItem: (item: string) => boolean) {
  return createTextSetting(`a comma-separated list of ${itemsName}`, (value) =>
    splitList(value).every((item) => isValidItem(item)),
  );
}

export function createIntegerSetting(min: number, max = 2 ** 31 - 1) {
  const message = `\${path} must be an integer from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

export function isLoopbackHost(host: string): boolean {
  return ['localhost', '127.0.0.1', '::1', '[::1]'].includes(host);
}

function isSecureUrl(value: string): boolean {
  const url = URL.parse(value);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopbackHost(url.hostname));
}

export const secureOriginSetting = createTextSetting(
  'an https:// origin without a path (http:// only on loopback)',
  (value) => isSecureUrl(value) && new URL(value).origin === value,
).transform((value: string) => value.replace(/\/$/, ''));

export function createUrlSetting(...schemes: string[]) {
  return createTextSetting(
    `a URL that starts with ${schemes.join(' or ')}`,
    (value) =>
      // pg allows an empty host after the user name, for a Unix socket.
      schemes.some((scheme) => value.startsWith(scheme)) &&
      URL.canParse(value.replace('@/', '@localhost/')),
  );
}

/** A prefix length of 0 is refused, since it would let any client choose its own address. */
export function isAddressRange(value: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefixLength) <= (version === 4 ? 32 : 128);
}

/** Refuses short values and those that repeat a few characters or a word. */
export function isStrongSecret(value: string): boolean {
  return value.length >= 32 && new Set(value).size >= 10 && !/^(.+)\1+$/.test(value);
}

export function isServiceAccountJson(value: string): boolean {
  try {
    const account = JSON.parse(value) as ServiceAccount;
    return (
      Boolean(account.project_id && account.client_email) &&
      isSecureUrl(account.token_uri) &&
      createPrivateKey(account.private_key).asymmetricKeyType === 'rsa'
    );
  } catch {
    return false;
  }
}
