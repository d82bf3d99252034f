// Literal expected values, written from the product's rules. Never derive them from the SQL.

/** What each channel gives for one ask. `vote` is the error code, or `accepted`. */
export const outcomes = {
  hidden: { content: 'nothing', detailStatus: 404, vote: 'not_found' },
  ended: { content: 'nothing', detailStatus: 404, vote: 'ask_ended' },
  signedOut: { content: 'nothing', detailStatus: 401, vote: 'signed_out' },
  suspended: { content: 'nothing', detailStatus: 403, vote: 'suspended' },
  votable: { content: 'ask', detailStatus: 200, vote: 'accepted' },
  voted: { content: 'split', detailStatus: 200, vote: 'already_voted' },
  result: { content: 'split', detailStatus: 200, vote: 'ask_ended' },
  own: { content: 'split', detailStatus: 200, vote: 'own_ask' },
};

/**
 * The outcome, by the ask's state and the viewer's access level. In a `+vote` row the viewer has a
 * vote on the ask even where their access is `none`, as a former friend or member would.
 */
export const outcomeTable = `
  state        | none   | stranger | connected | voterOnly | owner  | signedOut | suspended
  pending      | hidden | hidden   | hidden    | hidden    | own    | signedOut | suspended
  live         | hidden | votable  | votable   | hidden    | own    | signedOut | suspended
  live+vote    | hidden | voted    | voted     | voted     | own    | signedOut | suspended
  closed       | hidden | ended    | result    | hidden    | own    | signedOut | suspended
  closed+vote  | hidden | voted    | voted     | voted     | own    | signedOut | suspended
  decided      | hidden | ended    | result    | hidden    | own    | signedOut | suspended
  decided+vote | hidden | voted    | voted     | voted     | own    | signedOut | suspended
  removed+vote | hidden | hidden   | hidden    | hidden    | own    | signedOut | suspended
  deleted+vote | hidden | hidden   | hidden    | hidden    | hidden | signedOut | suspended
`;

export const feedTabsByLetter = { N: 'nearby', E: 'everyone', C: 'circles', F: 'friends' };

/**
 * The access level, by owner, viewer and audience. The letters after it name the feed tabs that list
 * the ask while it is `votable`. `voterOnly` is an adult who voted nearby and then moved away.
 * `createScene.ts` defines each kind of viewer.
 */
export const accessTables = {
  'an adult': `
    viewer                    | everyone      | nearby       | friends     | circle
    owner                     | owner         | owner        | owner       | owner
    signed out                | signedOut     | signedOut    | signedOut   | signedOut
    adult stranger            | stranger NE   | stranger N   | none        | none
    adult stranger elsewhere  | stranger E    | voterOnly    | none        | none
    adult invitee             | stranger NE   | stranger N   | none        | none
    adult friend              | connected NEF | connected NF | connected F | none
    adult friend elsewhere    | connected EF  | voterOnly    | connected F | none
    adult circle member       | connected NE  | connected N  | none        | connected C
    adult in another circle   | connected NE  | connected N  | none        | none
    adult asked Pro elsewhere | connected E   | connected    | connected   | none
    adult refunded Pro        | stranger NE   | stranger N   | none        | none
    adult blocker             | none          | none         | none        | none
    adult blocked             | none          | none         | none        | none
    adult suspended           | suspended     | suspended    | suspended   | suspended
    teen stranger             | none          | none         | none        | none
    teen stranger elsewhere   | none          | none         | none        | none
    teen invitee              | none          | none         | none        | none
    teen friend               | connected EF  | none         | connected F | none
    teen circle member        | connected E   | none         | none        | connected C
    teen in another circle    | connected E   | none         | none        | none
    teen asked Pro elsewhere  | none          | none         | none        | none
    teen blocker              | none          | none         | none        | none
    teen blocked              | none          | none         | none        | none
    teen suspended            | suspended     | suspended    | suspended   | suspended
  `,

  // A teen cannot post to the nearby audience.
  'a teen': `
    viewer                    | everyone      | friends     | circle
    owner                     | owner         | owner       | owner
    signed out                | signedOut     | signedOut   | signedOut
    adult stranger            | none          | none        | none
    adult invitee             | none          | none        | none
    adult friend              | connected NEF | connected F | none
    adult friend elsewhere    | connected EF  | connected F | none
    adult circle member       | connected NE  | none        | connected C
    adult in another circle   | connected NE  | none        | none
    adult asked Pro elsewhere | none          | none        | none
    adult blocker             | none          | none        | none
    adult blocked             | none          | none        | none
    adult suspended           | suspended     | suspended   | suspended
    teen stranger             | stranger E    | none        | none
    teen stranger elsewhere   | stranger E    | none        | none
    teen invitee              | stranger E    | none        | none
    teen friend               | connected EF  | connected F | none
    teen circle member        | connected E   | none        | connected C
    teen in another circle    | connected E   | none        | none
    teen asked Pro elsewhere  | connected E   | connected   | none
    teen blocker              | none          | none        | none
    teen blocked              | none          | none        | none
    teen suspended            | suspended     | suspended   | suspended
  `,

  'a teen who has since turned 18': `
    viewer                    | everyone      | friends     | circle
    owner                     | owner         | owner       | owner
    adult stranger            | none          | none        | none
    adult friend              | connected NEF | connected F | none
    adult circle member       | connected NE  | none        | connected C
    adult asked Pro elsewhere | none          | none        | none
    adult blocked             | none          | none        | none
    teen stranger             | none          | none        | none
    teen friend               | connected EF  | connected F | none
    teen circle member        | connected E   | none        | connected C
    teen asked Pro elsewhere  | none          | none        | none
    teen blocker              | none          | none        | none
  `,

  'a suspended adult': `
    viewer                    | everyone | friends | circle
    adult stranger            | none     | none    | none
    adult friend              | none     | none    | none
    adult circle member       | none     | none    | none
    adult asked Pro elsewhere | none     | none    | none
  `,
};
