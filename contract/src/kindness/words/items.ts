/** Things that people ask about, and the words that describe them. */
export const itemWords = {
  garment: `dress dresses gown gowns frock sundress skirt skirts top tops shirt shirts tshirt tee
    tees blouse blouses tunic tank cami camisole vest waistcoat gilet sweater sweaters jumper
    jumpers cardigan cardigans cardi hoodie hoodies sweatshirt pullover fleece knit knits knitwear
    jacket jackets blazer blazers coat coats parka trench puffer bomber anorak raincoat cape poncho
    kimono robe suit tux tuxedo jeans jean trousers trouser pants pant chinos cords cargos slacks
    leggings joggers sweats sweatpants shorts culottes flares capris dungarees overalls jumpsuit
    romper playsuit bodysuit bodycon corset bra bralette bikini swimsuit trunks pyjamas pajamas
    tracksuit uniform costume sari saree lehenga kurta abaya hijab kaftan kilt maxi midi mini polo
    turtleneck halter slip shoe shoes boot boots booties bootie heel heels sandals sandal sneakers
    sneaker trainers loafers flats pumps mules clogs brogues oxfords stilettos wedges platforms
    slippers slides crocs espadrilles socks sock tights stockings hat hats cap beanie beret fedora
    scarf scarves shawl tie ties belt belts gloves bag bags handbag purse tote clutch backpack
    satchel wallet suitcase glasses sunglasses shades frames specs watch necklace necklaces chain
    chains choker pendant bracelet bangle bangles ring rings earrings hoops studs brooch jewellery
    jewelry veil headband lipstick gloss polish outfit outfits clothes clothing piece pieces pair
    set combo option options version item accessory accessories layer layers wardrobe skinnies
    jeggings skort shacket windbreaker overcoat peacoat mac shrug bolero wrap bustier henley flannel
    crewneck pinafore smock nightie onesie leotard tankini sarong apron wellies wellingtons
    moccasins slingbacks plimsolls kicks uggs docs flipflops visor balaclava bandana scrunchie
    mittens bowtie cufflinks anklet earring locket tiara fascinator crossbody holdall duffel
    briefcase umbrella ensemble getup`,
  furniture: `sofa sofas couch settee loveseat sectional chair chairs armchair recliner stool stools
    bench table tables desk desks bed headboard dresser sideboard cabinet bookcase shelf shelves
    nightstand ottoman footstool console lamp lamps lampshade vase jug teapot mug bottle mirror
    clock rug carpet curtains curtain cushion cushions pillow pillows blanket duvet wallpaper tiles
    drawers bathtub tub guitar bike tripod furniture oak walnut pine teak wooden wood metal chrome
    brass steel marble rattan upholstery upholstered hairpin chaise futon daybed cot crib pouf
    pouffe beanbag barstool barstools rocker lounger vanity cupboard bookshelf chandelier sconce pot
    planter bowl kettle glassware throw quilt bedding mattress`,
  detail: `sleeve sleeves collar collars cuff cuffs hem hemline neckline waistband seam seams
    stitching zip zipper zips button buttons pocket pockets strap straps lapel lapels pleats ruffle
    ruffles frills bow bows buckle buckles laces sole soles lining hood logo logos trim fringe
    sequins beads embroidery hardware handle handles panel panels slit cutout cutouts pads padding
    bodice stripe stripes dots checks plaid floral florals print prints pattern patterns motif
    graphic font lettering design designs cut fit style styling length shade tone tones colour
    colours color colors palette finish texture fabric fabrics material denim leather suede silk
    satin cotton linen wool cashmere velvet lace mesh tweed corduroy polyester nylon jersey chiffon
    tulle fur yarn weave cable canvas plastic gold silver quality price detail details detailing
    wash dial lenses rims case phone car paint room thing stuff platform tailoring quilting piping
    ribbing ruching smocking tassel tassels pompom knot knots braid links link band bands brim clasp
    hinge knob knobs base seat stem rim edge edges border lines line squares flowers swirls rips
    fading yoke placket peplum train tiers vent darts gusset toggles rivets pearls gems rhinestones
    stones crystals glitter sparkle feathers shearling boucle crochet brocade taffeta organza
    viscose rayon acrylic lycra spandex pleather vinyl rubber straw wicker glass ceramic gingham
    paisley tartan houndstooth herringbone pinstripe pinstripes camo leopard colourway colorway
    combination branding label monogram stitch stitches wale tyres wheels candle candles cord`,
  colour: `black white grey gray red blue green yellow orange pink purple brown beige tan navy cream
    ivory khaki olive teal mustard burgundy maroon coral peach lilac lavender mint rust camel
    charcoal taupe blush emerald plum sage neon pastel nude dark light pale bright`,
  /** Follows a body part in the name of an item or a measurement: "shoulder bag". */
  compoundHead: `bag bags pack strap straps pad pads seam seams belt belts band tie ties boots boot
    booties socks length high highs warmers patch patches pocket pockets opening openings hole holes
    slit split chain clip clips bow scarf detail details detailing line lines rest rests cushion
    cushions zip panel cuff cuffs cap box ring bracelet piece mask gloss liner shadow accessory
    accessories measurement measurements darts elastic support grazer grazers vent wrap con cutout
    cutouts ruffle ruffles jewellery jewelry stool print coloured colored room skimming grazing
    control armour armor warmer`,
  /** Precedes a body part in the name of a cut: "wide leg". */
  cut: `wide straight slim skinny tapered flared barrel cropped loose relaxed high low mid drop
    dropped empire paperbag elastic elasticated drawstring cinched belted fitted gathered smocked
    nipped structured padded puff cold off one open closed square round pointed pointy peep almond
    crew v scoop boat cowl mock turtle roll polo funnel halter racer keyhole cross raw rolled raised
    turned carved splayed curved`,
  fitProblem: `tight tighter snug loose looser baggy roomy pulls pulling bunches bunching gapes
    gaping gaps sags sagging saggy bags creases creasing wrinkles wrinkling puckers puckering rides
    fits fit fitted sits cut room fabric seam seams pockets ruching sheer logo hem hemmed hemming
    tailor tailored altered size sizes runs hangs drops droops`,
  /** How an item feels to wear or to use. */
  comfort: `hurt hurts hurting ache aching sore pain painful agony blister blisters blistered itch
    itches itchy scratch scratches scratchy irritate irritates rub rubs pinch pinches dig digs
    digging cold freeze freezing chilly warm warms toasty wet soaked sweat comfy comfortable
    uncomfortable gentle kinder support supports protect protects wreck wrecks shred killing kills
    thank breathe`,
  /** Follows an animal or a character in the name of a style: "cow print". */
  styleHead: `print prints pattern motif hide skin leather suede grey gray pink green blue brown
    logo charm brooch embroidery graphic design costume shaped hair fur vibes vibe chic core
    aesthetic energy check plaid tail ears face motifs buttons horn`,
  /** How clothes, not a body, can make a person look. */
  styleQuality: `great good amazing fantastic fabulous fab lovely wonderful incredible awesome nice
    stunning gorgeous beautiful pretty cute handsome brilliant perfect best better smart smarter
    sharp sharper polished professional elegant chic classy stylish cool cooler confident happy
    happier comfortable comfy cosy cozy relaxed ready put pulled expensive rich sophisticated dapper
    formal casual dressed dressy overdressed underdressed modern fresh radiant glam glamorous
    powerful fun edgy sporty preppy trendy fashionable effortless regal washed serious approachable
    friendly festive summery fierce iconic bright brighter tidy neat business important fancy
    glowing sorted set right welcome lucky fire fly unreal divine superb terrific sensational
    magnificent marvellous spectacular phenomenal dashing suave slick sleek adorable sweet magical
    ethereal timeless classic yourself you sure unsure uncomfortable pleased excited delighted warm
    cold official capable competent smashing ace epic unstoppable striking different bridal
    corporate stiff`,
  /** What a person can be called, or likened to, as praise of their style. */
  admired: `million boss ceo star rockstar superstar celebrity celeb icon legend genius natural pro
    professional queen king princess prince royalty bride groom gentleman gent vibe mood winner
    trendsetter fashionista stylist inspiration dream vision angel fan lover autumn winter summer
    spring guest bridesmaid lawyer artist editor bond hepburn champ hero character parisian local
    native designer director manager executive architect professor scholar spy pilot captain
    president politician duchess lady heiress billionaire millionaire influencer painting picture
    poem fairy goddess diva doll ballerina mermaid superhero cowgirl cowboy rocker popstar magazine
    ray breath lottery new whole grown adult leader stunner showstopper knockout treat gem`,
};
