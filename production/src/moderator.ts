import { parseContact } from '@pov/contract';
import { setModeratorRole } from '@pov/server';
import { exitWithMessage } from './exitWithMessage';

const [action, contactText = ''] = process.argv.slice(2);
const contact = parseContact(contactText);
const databaseUrl = process.env.DATABASE_URL;

if ((action !== 'grant' && action !== 'revoke') || !contact) {
  exitWithMessage('Usage: npm run moderator -- grant|revoke <email address or +phone number>');
}
if (!databaseUrl) exitWithMessage('DATABASE_URL is required.');

const isModerator = action === 'grant';
const hasAccount = await setModeratorRole(databaseUrl, contact.address, isModerator).catch(
  (error: NodeJS.ErrnoException) =>
    exitWithMessage(`The database update failed: ${error.message || error.code}`),
);
if (!hasAccount) {
  exitWithMessage(`${contact.address} has no account. Have them sign in at /console once first.`);
}
console.log(`${contact.address} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
