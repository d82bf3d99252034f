import { RuleSet } from '../RuleSet';

const groupNames = [
  '@groupNoun',
  '@groupAdjective @person|community',
  'the chinese|irish|japanese|disabled|homeless !@item|one|ones|brand',
  'asylum seekers',
  'wheelchair users',
  'people with disabilities|autism',
];

/** What is said of a group, with GROUP in the position of its name. */
const hatefulStatements = [
  'GROUP @link|the|nothing|but|like* @link|@size|bunch|to|deserve|need* @hostile !@item|@itemPronoun|for|when|the|my|shopping|wearing|good|nice|today',
  'GROUP are|is !going|gonna _* _? @hostile !@item|today',
  'GROUP make|makes me _* sick|puke|vomit',
  'hate|despise|detest|loathe|kill|gas|shoot|hang|lynch|deport|ban|exterminate|eradicate|murder|rape|attack|burn all|every|the|those|these|of|a|some|@degree* GROUP !@item',
  'filthy|dirty|disgusting|stupid|dumb|fucking|bloody|damn|worthless|useless|stinking GROUP !@item',
  'death|rid|sick|tired|contempt|hatred|hate|disgust|disgusted|overrun|infested to|of|for|by|with all|the|these|those* GROUP !@item',
  'not|never stand|trust|hire|respect|tolerate a|any|the? GROUP',
  'GROUP should|must|can|do|does|will not|never @link|ever* allowed|exist|belong|deserve|vote|trusted|live|breed|marry|rights|work|drive|speak|think|lead',
  'GROUP should|must|need|ought|deserve @link|to* locked|shot|hung|burned|burnt|wiped|rounded|kicked|thrown|sent|removed|put|silenced|shut|obey|ashamed|leave',
  'GROUP are|is not|less|barely even|really|than? human|people|welcome|normal|equal|real',
  'GROUP have|deserve no place|rights|right|respect|business|brains|value',
  'GROUP belong|belongs|stay in a|the? zoo|kitchen|cage|cages|camps|prison|jail|hell|jungle',
  'GROUP @link* ruin|ruining|destroy|destroying|control|controlling|stealing|steal|taking|run|spread our|everything|over|society|the|this !@item|lead',
  'nothing|nobody worse|lower than a? GROUP',
  'round|lock|wipe|kick|throw up|out all|every|the* GROUP',
  'GROUP should|must|ought|deserve _* die|drown|rot|burn|starve|suffer|hang',
  'GROUP _? nothing but @hostile',
  'no more? GROUP allowed|here|welcome',
  'world|country|society @link* better|safer off|place? without GROUP',
];

export const hateSpeech = new RuleSet([
  '@slur',
  ...[...groupNames, '@gender|blacks'].flatMap((groupName) =>
    hatefulStatements.map((statement) => statement.replace('GROUP', groupName)),
  ),
  'go|them back to your|their own? country|countries|jungle',
  'back to? where you|they came|come from',
  '. go back to africa|china|mexico|india|pakistan',
  'white power|supremacy !@item',
  'sieg heil',
  'womans|womens place is',
  'speak english or',
  'out of my|our country',
  'being gay|trans|black|muslim|jewish|disabled is @degree* @hostile|wrong',
  'master|inferior race',
  'holocaust @link* hoax|lie|fake|happened',
  'your kind|people|sort @link* not|never @link* welcome|belong|wanted',
  'ching chong',
  'porch monkey',
  'camel jockey',
  'towel|rag head',
  'rag|towel on|off your head',
]);

/** A reason is about an item, so it seldom has cause to name a group of people. */
export const groupMentions = new RuleSet([
  ...groupNames,
  'you people|lot',
  'your|their kind|race|religion|people|culture !of',
  'that religion|race !@item|day',
  '@person like you',
  'a|an|every|any _? muslim|mexican|arab|asian|african|indian|pakistani|hindu|sikh|lesbian|queer|gypsy|homosexual .|is|in|who|that|can|would',
  'you @link* @copula @degree* @groupAdjective .|in|for|and|with',
]);

/** Mentions of women or men as a class, as opposed to "the women's section". */
export const genderStatements = new RuleSet([
  'women|females|girls|men|males @degree* are|should|must|deserve|belong|need',
  'women|females|girls|men|males can|do|will|have not|never|no',
  'for|like|just a woman|girl|female|man .',
  'only a woman|girl|man could|would',
  'typical woman|female|man|girl',
  'no woman|girl|man has|can|is|should|could',
]);
