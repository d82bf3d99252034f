import { createEnumField } from '../core/fields';

/** What a reporter or a moderator picks from, in the order shown. */
export const reasonCodeLabels = {
  body: "About someone's body",
  comparesPeople: 'Compares or rates people',
  noConsent: 'This is me, posted without consent',
  childSafety: 'Child safety',
  wrongAge: 'Wrong age',
  harassment: 'Bullying, hate or threats',
  sexual: 'Nudity or sexual content',
  harm: 'Violence or self-harm',
  spam: 'Spam or a scam',
  other: 'Something else',
};
export type ReasonCode = keyof typeof reasonCodeLabels;

export const reasonCodes = Object.keys(reasonCodeLabels) as ReasonCode[];
export const reasonCodeField = createEnumField(reasonCodes);

/** The last two are the server's own reasons, which no person can pick. */
const reasonExplanations: Record<ReasonCode | 'screening' | 'deletedCartPhoto', string> = {
  body: "Remarks about someone's body aren't allowed.",
  comparesPeople: "Comparing or rating people isn't allowed.",
  noConsent: "Posting someone without their consent isn't allowed.",
  childSafety: 'It goes against our child safety rules.',
  wrongAge: "The age on the account doesn't appear to be right.",
  harassment: "Bullying, hate and threats aren't allowed.",
  sexual: "Nudity and sexual content aren't allowed.",
  harm: "Showing or encouraging violence or self-harm isn't allowed.",
  spam: "Spam and scams aren't allowed.",
  other: 'It goes against our community rules.',
  screening: "The photo didn't pass our safety check.",
  deletedCartPhoto: 'One of its photos came from the cart, and is no longer available.',
};

/** The sentence that tells a user why their content was removed or their account suspended. */
export function describeModerationReason(reasonCode: string): string {
  return reasonExplanations[reasonCode as ReasonCode] ?? reasonExplanations.other;
}
