/** Offensive words. The check needs them spelled out. */
export const abuseWords = {
  slur: `nigger niggers nigga niggas niggaz niglet negroes negress coon coons darkie darkies darky
    jigaboo golliwog wog wogs kaffir chink chinks chinky chingchong gook gooks jap japs zipperhead
    paki pakis raghead ragheads towelhead towelheads muzzie muzzies muzrat kike kikes yid yids heeb
    spic spics wetback wetbacks beaner beaners dago wop polack gyppo gippo pikey pikeys redskin
    redskins squaw injun abbo boonga halfbreed fag fags faggot faggots fagot faggy dyke dykes lesbo
    lezzer homo homos poofter poofters battyboy tranny trannies troon troons shemale shemales
    ladyboy retard retards retarded tard tards libtard spaz spazz spastic mongoloid midget midgets
    cripples femoid foid foids kkk`,
  /** Abuse wherever they occur. */
  severeInsult: `bitch bitches biatch biotch btch cunt cunts whore whores slut sluts slag slags
    skank skanks thot thots twat twats wanker wankers asshole assholes arsehole arseholes dickhead
    dickheads shithead dipshit fucker fuckers motherfucker fuckface fuckwit cocksucker douchebag
    scumbag bellend knobhead fatass lardass fatso fugly uggo butterface landwhale hambeast minger
    munter slapper pedo paedo nonce rapist hitler subhuman kys`,
  /** Found inside longer words too, since no ordinary word or name contains them. */
  embedded: `nigger nigga faggot fuck bitch whore asshole dickhead shithead blowjob hitler`,
  /** Always hidden in a reason, and abuse when aimed at a person. */
  insult: `idiot idiots moron morons imbecile cretin dimwit halfwit nitwit dumbass jackass airhead
    bimbo loser losers freak freaks weirdo creep pervert perv psycho lunatic hag crone slob slobs
    tramp hooker prostitute stripper streetwalker hussy harlot floozy trollop hoe hoes sket scum
    bastard bastards prick pricks tosser douche jerk numpty pillock chav incel simp lowlife fatty
    fattie fatties fatteh porker chonker lardy beanpole manlet braindead brainless unlovable
    unfuckable minging pathetic worthless catfish degenerate cripple mong stfu gtfo slutty skanky
    muppet plonker prat dork dweeb nerd buffoon dunce simpleton nutter wally twit peasants brat
    narcissist hobo beggar mingers clownish terrorist pleb npc tryhard wannabe poser dummy ignorant
    illiterate talentless friendless imbeciles cretins dolt oaf clod dingbat bonehead blockhead
    meathead knucklehead pinhead numbskull birdbrain halfwits git sleaze sleazebag dirtbag scrubber
    trashbag wench shrew harpy battleaxe spinster geezer gluttonous glutton lardo chubster uggos
    creeper sicko nutjob schizo sissy wimp wuss coward`,
  /** Insults unless they describe an item: "stupid zip". */
  insultAdjective: `stupid stupidest stoopid stupit dumb dumber dumbest idiotic moronic delusional
    deluded autistic gay`,
  /** Insults unless they name an item or a style: "cow print", "clown shoes". */
  creature: `pig pigs piggy piglet hog swine sow cow cows heifer whale whales hippo hippopotamus
    elephant rhino walrus manatee gorilla ape apes monkey monkeys chimp baboon toad troll ogre
    goblin gremlin gollum shrek jabba quasimodo skeleton blimp clown clowns oink moo mutton 🐷 🐖 🐽 🐮
    🐄 🐋 🐳 🦛 🐘 🦏 🦍 🦧 🐒 🐵 🤡 👹 🧌 🐗 willy godzilla sasquatch bigfoot yeti orca warthog buffalo bison
    mammoth moose oompa humpty peppa dumbo voldemort slenderman frankenstein gargoyle scarecrow
    orangutan hobbit`,
  /** Insults only when a person is called one. */
  epithet: `dog rat horse donkey snake beast monster witch fool dick cock pussy ass arse knob tool
    tart ho turd shit potato sausage blob twig stick toothpick giraffe dwarf nazi virgin nobody
    waste 💩 🗑 🐀 🐶 🐕 🤮 🤢 negro`,
  profanity: `fuck fucking fucked fucks shit shitty shite bullshit dick dicks cock cocks pussy 🖕 fuk
    bich`,
  /** Sexual wherever they occur. */
  explicit: `noods blowjob handjob rimjob deepthroat gangbang dildo porn porno pornstar hentai
    onlyfans horny boner erection jizz cumshot masturbate masturbating fap fapping wank wanking
    orgasm sext sexting milf dilf jailbait fuckable bangable breedable rapeable dtf penis vagina`,
  /** Hidden in a reason, though friends may use them in chat. */
  suggestive: `sexy sexier sexiest sexi seggsy smexy sex seggs hottie hotty hawt hunk stud naked
    topless braless undress undressed seductive kinky naughty aroused arousing drooling thirst
    cougar smokeshow baddie wifey rawr awooga hubba cum rape raped raping 👅 🤤 🥵 🫦 👙 😏 😈 kissable
    lickable spank horndog temptress vixen minx foxy sexpot babygirl sugarbaby hotness sexiness lust
    lusting ogle ogling perving`,
  /** Sexual, or a jibe about eating, unless they name a colour or a print. */
  suggestiveEmoji: `🍑 🍆 🍒 🍈 💦 🍔 🥗`,
  /** Emoji that matter only next to certain words. */
  wink: `😉 😘 👀 💋`,
  weapon: `🔪 🔫`,
  violence: `kill murder stab shoot strangle choke rape punch slap hurt beat batter torture lynch
    behead drown molest grope`,
};
