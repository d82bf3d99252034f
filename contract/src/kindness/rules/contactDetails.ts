import { RuleSet } from '../RuleSet';

const link =
  /https?:|www\.|[a-z0-9](\.|\s?[[(](\.|dot)[\])]\s?)(com|net|org|io|ly|gg|xyz|app|info|biz|ru|tv|ee|co|uk|de|fr)\b|[a-z0-9]\.[a-z]{2,10}\/\w|[a-z]\.(shop|store|link|site|online|me)(?![ a-z])/;

/** "@name", "first_last" and email addresses, but not "@ the waist" or "@50". */
const handle = /(^|[^a-z0-9])@[a-z_][\w.]{2}|\w@[\w-]{1,63}\.[a-z]{2}|[a-z]{2}_[a-z0-9]{2}/;

/** Seven or more digits with at most two separators between neighbours. */
const digitSequence = /\d(?:[\s().-]{0,2}\d){6,}/g;

/** Years ("2005-2010"), price ranges ("1200-1500") and lists of sizes ("8 10 12 14"). */
const harmlessNumbers = /^((19|20)\d\d[ -](19|20)\d\d|\d{1,3}0-\d{2,3}0|([1-9]\d?[ -]){3}[1-9]\d)$/;

/** True if `foldedText` holds a link, a handle, an email address or a phone number. */
export function containsContactDetails(foldedText: string): boolean {
  if (link.test(foldedText) || handle.test(foldedText)) return true;
  return (foldedText.match(digitSequence) ?? []).some((digits) => !harmlessNumbers.test(digits));
}

const platforms = 'snap|snapchat|sc|insta|instagram|ig|tiktok|telegram|whatsapp|discord|kik|depop';

/** Invitations to talk elsewhere, and contact details that are spelled out. */
export const contactRequests = new RuleSet([
  `dm|pm|message|msg|text|add|follow|email|inbox|${platforms} me !to`,
  'call|find me on|at',
  'hmu|dms !@link|with|or|over',
  '. dm|pm for|if|us',
  '. snapchat|sc|insta|instagram|ig|tiktok|telegram|whatsapp|discord|kik is|. _',
  'hit me up',
  `my|your ${platforms}|number|handle|bio|channel !@item|feed|grid|photos|pics|one|0|post`,
  'check|visit|see out? my page|profile|shop|store|site|website',
  'link in bio|profile',
  'dot com|net|org|co',
  'gmail|hotmail|yahoo|icloud',
  '@digitName @digitName @digitName @digitName @digitName @digitName',
]);
