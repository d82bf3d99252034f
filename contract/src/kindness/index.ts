import * as rules from './rules';
import { containsContactDetails } from './rules/contactDetails';
import { foldCharacters } from './text/foldCharacters';
import { parseWords } from './text/parseWords';
import { includesListedWord } from './words';

const abuseRules = [
  rules.hateSpeech,
  rules.threats,
  rules.sexualSolicitations,
  rules.directInsults,
];
const reasonRules = [
  ...abuseRules,
  rules.personalRemarks,
  rules.sexualRemarks,
  rules.putDowns,
  rules.contactRequests,
];

/** Drops identifiers such as "da60", which would otherwise be read as leet. */
function removeHexadecimalTokens(text: string): string {
  return text.replace(/[a-z0-9@$!*]+/g, (token) =>
    /^[a-f0-9]{3,}$/.test(token) && /\d/.test(token) ? '' : token,
  );
}

function remarksOnGroup(words: string[]): boolean {
  if (!rules.groupMentions.hasMatch(words) && !rules.genderStatements.hasMatch(words)) return false;
  const isRecommendation =
    includesListedWord(words, 'approval') && !includesListedWord(words, 'disapproval');
  return !isRecommendation;
}

/** True if a word for a body or an insult is left once every use for an item is masked. */
function hasUnattachedRemark(words: string[]): boolean {
  let maskedWords = words;
  if (!includesListedWord(words, 'addressee')) {
    maskedWords = rules.sizingNotes.maskMatches(maskedWords);
    if (includesListedWord(words, 'itemReference') && !includesListedWord(words, 'person')) {
      maskedWords = rules.impersonalCriticism.maskMatches(maskedWords);
    }
  }
  if (rules.impliedRemarks.hasMatch(maskedWords)) return true;
  if (includesListedWord(words, 'furniture')) {
    maskedWords = rules.furnitureParts.maskMatches(maskedWords);
  }
  maskedWords = rules.itemDescriptions.maskMatches(maskedWords);
  if (rules.unattachedRemarks.hasMatch(maskedWords)) return true;
  return !includesListedWord(words, 'topic') && rules.offTopicRemarks.hasMatch(maskedWords);
}

/**
 * True if `text` holds a slur, hate, a threat, a sexual solicitation or an insult aimed at a
 * person. Applies to questions, names, polls, cart notes and chat.
 */
export function containsAbuse(text: string): boolean {
  const words = parseWords(removeHexadecimalTokens(foldCharacters(text)));
  const maskedWords = rules.banter.maskMatches(rules.fixedTerms.maskMatches(words));
  return abuseRules.some((ruleSet) => ruleSet.hasMatch(maskedWords));
}

/** True if `text` is about the item: no remark on the person, no abuse and no contact details. */
export function isKindReason(text: string): boolean {
  const foldedText = foldCharacters(text);
  if (containsContactDetails(foldedText)) return false;
  const words = rules.fixedTerms.maskMatches(parseWords(foldedText));
  return !(
    reasonRules.some((ruleSet) => ruleSet.hasMatch(words)) ||
    remarksOnGroup(words) ||
    hasUnattachedRemark(words)
  );
}
