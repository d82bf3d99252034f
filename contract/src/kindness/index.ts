import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});
const bodyTerm = /\b(fat|ugly|thighs|belly)\b/i;

/** True if `text` holds an insult, slur or threat. Applies to questions, names, polls and chat. */
export function containsAbuse(text: string): boolean {
  return profanityMatcher.hasMatch(text);
}

/** True if `text` is about the item, and neither about the person's body nor abusive. */
export function isKindReason(text: string): boolean {
  return !containsAbuse(text) && !bodyTerm.test(text);
}
