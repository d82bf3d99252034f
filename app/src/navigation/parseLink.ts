import { linkPaths } from '@pov/contract';
import type { Route } from './routes';

export interface SignInLink {
  name: 'signIn';
  contact: string;
  code: string;
}

export type AppLink = Route | SignInLink;

// React Native's URL class reads the path of http(s) addresses alone.
const urlPattern = /^[a-z]+:\/\/[^/]+(\/[^?#]*?)\/?(?:\?[^#]*)?(?:#(.*))?$/i;

/** The screen that a link path such as `/asks/<id>` opens. */
export function parseLinkPath(path: string): Route | null {
  for (const [name, template] of Object.entries(linkPaths)) {
    if (name === 'signIn') continue;
    const [prefix, parameterName] = template.split(':');
    const match = new RegExp(parameterName ? `^${prefix}([\\w.-]+)$` : `^${prefix}$`).exec(path);
    if (match)
      return { name, ...(parameterName && { [parameterName]: match[1]?.toLowerCase() }) } as Route;
  }
  return null;
}

function parseSignInFragment(fragment: string): SignInLink | null {
  try {
    const { contact, code } = Object.fromEntries(new URLSearchParams(fragment));
    return contact && code ? { name: 'signIn', contact, code } : null;
  } catch {
    // React Native's URLSearchParams throws on a malformed escape.
    return null;
  }
}

export function parseLink(url: string): AppLink | null {
  const [, path = '', fragment = ''] = urlPattern.exec(url) ?? [];
  return path === linkPaths.signIn ? parseSignInFragment(fragment) : parseLinkPath(path);
}
