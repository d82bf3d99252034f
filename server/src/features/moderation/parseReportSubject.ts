import { linkPaths, usernameField, uuidPattern } from '@pov/contract';

interface ReportSubject {
  askId: string | null;
  username: string | null;
}

/** The value of `linkPath`'s parameter in `text`, whatever origin precedes it. */
function findLinkParameter(text: string, linkPath: string): string | undefined {
  return new RegExp(linkPath.replace(/:\w+/, '([\\w.-]+)')).exec(text)?.[1];
}

/** Reads a link to an ask, a link to a profile, or a username. Anything else gives two nulls. */
export function parseReportSubject(subject: string): ReportSubject {
  const text = subject.toLowerCase();
  const askId = findLinkParameter(text, linkPaths.ask) ?? '';
  const username = findLinkParameter(text, linkPaths.user) ?? text;
  return {
    askId: uuidPattern.test(askId) ? askId : null,
    username: usernameField.isValidSync(username) ? usernameField.cast(username) : null,
  };
}
