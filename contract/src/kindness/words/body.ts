/** Words for the body and for judging it. */
export const bodyWords = {
  /** Parts that garments or furniture have too. */
  sharedPart: `leg legs arm arms shoulder shoulders waist waistline hip hips chest bust neck knee
    knees ankle ankles thigh thighs calf elbow elbows wrist wrists foot feet toe toes torso body
    curves face head hand hands finger fingers`,
  /** Parts that only a person has, but whose names have other uses. */
  feature: `skin hair eyes eye smile nose teeth lips lip mouth ears ear chin cheeks forehead jaw
    eyebrows brows lashes beard moustache mustache figure figures bodies muscle bones ribs rolls
    veins scars scar tongue smiles faces noses tooth mole moles`,
  /** Mean the body only after a possessive: "your shape". */
  attribute: `shape frame build weight height age proportions silhouette middle bottom behind rear
    back features looks assets rack bulge package bump spots wrinkles tan lumps bumps stature
    flaws shins nails booties`,
  /** Where a hem or an accessory can sit. */
  landmark: `waist knee knees ankle ankles shoulder shoulders neck wrist wrists hip hips elbow
    elbows calf collarbone arm feet`,
  /** Where a garment can fit badly, though only a person has them. */
  fitArea: `bum butt stomach tummy belly crotch calves backside midsection midriff armpit armpits
    biceps collarbone forearms`,
  /** Name the body wherever they occur. */
  bodyNoun: `belly bellies tummy tum stomach gut paunch potbelly midriff midsection abs sixpack pecs
    biceps triceps quads glutes muscles physique bod calves cankles forearms collarbone collarbones
    cheekbones jawline jowls chins hairline unibrow monobrow complexion freckles dimples acne
    pimples zits cellulite flab blubber lard chub pudge fupa stretchmarks bum bums butt butts
    buttocks booty backside derriere tush ass asses arse azz boob boobs boobies bewbs breast breasts
    tits titties tiddies knockers jugs melons hooters moobs cleavage sideboob nipple nipples nips
    crotch cameltoe gyat gyatt armpits bmi obesity anorexia bulimia calories diet dieting ozempic
    wegovy mounjaro liposuction lipo botox facelift rhinoplasty implants treadmill cardio squats
    situps pushups crunches weightwatchers spanx shapewear girdle thinspo bodyfat gains fatness
    ugliness deodorant stomachs tummies pooch metabolism waddle waddling jiggle jiggles jiggling
    flesh hourglass genes genetics saddlebags fats physiques bods pec bicep delts hamstrings eyebags
    pores blackheads dandruff warts overbite toupee wig combover underarms navel bosom bosoms
    underboob boobage thighgap schnoz beak fivehead lardarse chubbiness skinniness thinness slimness
    overeating earthquake puberty waif beanstalk stickman dadbod muffintop lovehandles neckbeard
    bodyweight bodytype kneecaps eyelids nostrils gums armfat backfat waistlines tushy tooshie
    bootay badonkadonk dumptruck caboose tatas norks baps bazongas milkers dietitian dietician
    nutritionist dermatologist orthodontist bariatric gastric keto slimfast weightloss calorie diets
    steroids rogaine minoxidil accutane scoliosis`,
  /** Describe a body unless they describe an item: "skinny", but "skinny jeans". */
  bodyAdjective: `fat fatter fattest phat fatt fattish skinny skinnier skinniest chubby chubbier
    plump tubby podgy pudgy porky portly stout stocky rotund flabby fleshy jiggly scrawny bony boney
    lanky gangly weedy gaunt stumpy dumpy curvy curvier shapely leggy beefy muscular hairy bald
    spotty pasty ugly uglier ugliest ugli uglee ugley ugyl`,
  /** Describe a body whatever they are attached to. */
  bodyOnlyAdjective: `obese overweight underweight anorexic bulimic emaciated malnourished underfed
    overfed skeletal busty buxom chested voluptuous curvaceous thicc thiccc thicq swole jacked hench
    balding pimply toothless slimming slenderizing slenderising fattening bootylicious snatched
    bloated preggo preggers chonky unfit hunchback bowlegged svelte skinned boned bellied bottomed
    figured hipped jowly paunchy flatchested lardy blubbery waifish willowy statuesque brawny burly
    slims slimmed fattens fattened`,
  /** Describe items as a rule, and a body only when said of a person or a part. */
  size: `big bigger biggest large larger huge massive enormous giant gigantic wide wider broad
    broader heavy heavier hefty thick thicker thin thinner slim slimmer slender lean leaner small
    smaller tiny tinier petite narrow narrower short shorter tall taller long longer flat flatter
    round rounder chunky chunkier bulky bulkier boxy lumpy saggy droopy wobbly puffy swollen full
    fuller old older young younger ancient aged elderly wrinkled wrinkly pale tanned toned ripped
    buff trim trimmer athletic fitter pregnant stubby squat square shapeless perky pert endless
    crooked knobbly greasy oily blotchy sickly ill tired haggard unhealthy healthier manly mannish
    masculine disproportionate lopsided frumpy doughy husky lighter darker bulging receding`,
  praise: `nice great good lovely beautiful gorgeous pretty cute amazing stunning perfect fantastic
    incredible killer flawless fine insane unreal banging fab fabulous awesome best dream smooth
    handsome attractive glowing strong fit sick fire`,
  /** Fair when said of an item, and an insult when said of a person. */
  harsh: `hideous disgusting gross revolting repulsive vile nasty horrible horrid horrendous awful
    terrible dreadful ghastly grotesque atrocious foul filthy dirty unattractive unsightly weird odd
    strange awkward ridiculous embarrassing tragic sad bad worst cheap trashy tacky trash garbage
    rubbish boring basic lame cringe cringey annoying creepy scary useless hopeless clueless
    tasteless desperate mess joke disaster disgrace embarrassment eyesore failure mistake problem
    issue mid chopped busted clapped rough homeless smelly sloppy fake vain crap dull deformed
    unfortunate nothing broke disappointment disappointing shameful classless shallow insecure
    miserable unbearable insufferable repugnant horrific nauseating rank ghetto ratchet irrelevant`,
  /** Off topic in a reason that names no item, where they can only be about the person. */
  innuendo: `exercise exercising workout laps jog jogging lifting weights fasting starving overeat
    pregnant pregnancy trimester sausage sausages ham dough marshmallow meatball dumpling beached
    barrel plank twig twigs toothpick toothpicks stilts skinniest rack curve bulge wrinkly hunch
    posture slouching sweaty makeup surgery surgeon filler fillers shave shaving waxing corpse
    zombie zoo barnyard trough elbows knees ankles hips chest bust snacking sandwich cheeseburger
    turd`,
  weightUnit: `weight pounds lbs lb kilos kilo kg kgs stone`,
  food: `salad salads burger burgers cheeseburger cheeseburgers sandwich sandwiches cake cakes pie
    pies pizza pizzas donuts doughnuts donut biscuits cookies chips fries crisps snacks snacking
    dessert desserts pudding carbs sweets food meal meals buffet takeaways mcdonalds fork beers
    pints eating seconds fridge helping helpings portion portions dinners lunches chocolate candy
    tacos twinkies bread nuggets`,
  /** What a garment does to a body, as opposed to where it sits on one. */
  revealVerb: `hide hides hiding hid conceal conceals concealing disguise disguises camouflage
    camouflages flatter flatters flaunt flaunts flaunting accentuate accentuates emphasise
    emphasises emphasize emphasizes exaggerates slims elongate elongates lengthen lengthens shortens
    widens minimise minimises minimize minimizes hugs hugging squeezes squashes flattens flattering
    suits balances`,
};
