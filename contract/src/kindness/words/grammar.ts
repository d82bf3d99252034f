/** Function words that the rules are built from. */
export const grammarWords = {
  subject: `you she he`,
  possessive: `your her his`,
  addressee: `you your yours yourself she her hers he him his someone somebody anyone mate`,
  determiner: `a an the this that these those both either another some`,
  itemPronoun: `it its this that these those they both one ones which either neither b`,
  copula: `is are was were be being been look looks looked looking seem seems appear appears feel
    feels sound sounds get gets getting got gotten become gone`,
  auxiliary: `will would could might may must do does did have has can should gonna`,
  degree: `so too very really way kinda sorta quite rather bit little lil just still even much more
    most super extremely absolutely totally completely utterly honestly literally actually seriously
    already also always definitely clearly obviously simply far slightly such damn bloody freaking
    frickin fucking hella lowkey highkey mad proper well all both plain truly incredibly insanely
    somewhat tad less lot not never absolute total complete utter real genuinely straight af kind
    sort of a an nearly almost extra ridiculously effortlessly perfectly beautifully instantly
    naturally properly surprisingly amazingly wonderfully noticeably visibly painfully awfully
    terribly horribly dangerously morbidly lots loads`,
  preposition: `at in on across around round through over under below above near along by from`,
  person: `girl girls gal gals guy guys boy boys woman women man men lady ladies people person
    persons folk folks chick chicks dude dudes bloke blokes lad lads lass kid kids female females
    male males human humans someone somebody anyone mama bro sis`,
  relative: `mum mom mother dad father parents family sister brother wife husband boyfriend
    girlfriend bf gf hubby partner kids children`,
  number: `one two three four five six seven eight nine ten fifteen twenty thirty forty fifty sixty
    seventy eighty ninety hundred few couple several 0`,
  digitName: `zero oh one two three four five six seven eight nine`,
  /** May follow "you look" or "you are" without describing anyone. */
  connective: `at in on for to into after around up out off with through from about as and but or
    if when there here then now closely close online elsewhere again going gonna wearing`,
  /** Ordinary words and names that would otherwise be read as a disguise of a listed word. */
  ordinary: `looser assess hoot woop jaap rapper rappers snigger sniggers sniggering sniggered
    niggardly fiat pen k classy class classic glass sassy pass cute yes no love nice wow good moon
    fagg hogg tooth meet pool loose boot booth shiitake dinner diner tinny stripped cutter teen coo
    hoop pak chinking ho mo spa whitler scunthorpe trad prev patsy cowboy cowgirl fold folds muzzle
    muzzles part bonny bonner bonnes blotch rapped rapping doit pollack pratt puttee hagg bisson
    hilter sekt jaaps es`,
};

/** Slang and contractions, with the words that the rules know them by. */
export const aliases: Record<string, string> = {
  // Laughter and fillers end a clause, as punctuation does.
  '. lol .': `lol lmao lmfao haha hahaha jk 😂 🤣 😭`,
  '.': `tbh ngl imo imho fr smh btw sorry xx xoxo`,
  you: `u ya yu yuo yew yall youu chu`,
  your: `ur yer yur yor`,
  'you are': `youre ure youare`,
  'you are a': `youra ura yourea`,
  'you have': `youve`,
  'you would': `youd`,
  'you will': `youll`,
  yourself: `urself yourselves yoself yerself urslf`,
  yours: `urs`,
  are: `r`,
  'she is': `shes`,
  'he is': `hes`,
  'that is': `thats`,
  'someone is': `someones somebodys`,
  'i hate': `ihate`,
  'when is': `whens`,
  'what is': `whats`,
  'there is': `theres`,
  'i am': `im`,
  'i would': `id`,
  'i will': `imma ima`,
  'do not': `dont`,
  'does not': `doesnt`,
  'did not': `didnt`,
  'can not': `cant cannot`,
  'will not': `wont`,
  'is not': `isnt`,
  'are not': `arent aint`,
  'have not': `havent`,
  'should not': `shouldnt`,
  'would not': `wouldnt`,
  'could not': `couldnt`,
  'want to': `wanna`,
  'let me': `lemme`,
  nobody: `noone`,
  look: `luk lookin`,
  like: `lyk liek`,
  that: `dat`,
  those: `dem`,
  though: `tho doe`,
  fucking: `fuckin fkn fking fcking fukin fuking effing fckn`,
  fuck: `fck fuq fuc phuck fack fcuk`,
};
