/** Words for groups of people, and for hostility towards them. */
export const groupWords = {
  groupNoun: `muslims moslems jews christians catholics hindus sikhs buddhists mormons atheists
    asians africans arabs mexicans latinos latinas hispanics indians pakistanis somalis nigerians
    syrians turks romanians albanians russians palestinians israelis gypsies aboriginals immigrants
    immigrant migrants migrant refugees refugee foreigners foreigner illegals minorities gays
    lesbians homosexuals bisexuals queers transgenders transsexuals transwomen feminists jew islam
    hijabi hijabis`,
  /** Name a group when a word for people follows. */
  groupAdjective: `black white brown asian african arab mexican latino hispanic indian pakistani
    chinese japanese korean polish irish roma gypsy native indigenous foreign coloured colored
    muslim islamic jewish christian catholic hindu sikh gay lesbian bisexual bi queer homosexual
    trans transgender nonbinary lgbt lgbtq disabled handicapped autistic deaf blind`,
  /** Groups that ordinary talk about clothes names all the time. */
  gender: `women woman females female girls men males`,
  /** Hateful when said near the name of a group. */
  hostile: `hate hates hated hatred despise detest loathe abhor disgust disgusts disgusting
    disgusted sicken sickens repulsive revolting vile filthy filth dirty scum vermin rats
    cockroaches parasites leeches pests animals apes monkeys pigs dogs savages barbarians plague
    disease diseased cancer virus infest infesting invaders invading inferior worthless useless
    stupid dumb idiots morons brainless lazy greedy evil wicked criminals criminal thieves thugs
    terrorists terrorist rapists predators groomers perverts pedophiles paedophiles liars freaks
    abomination unnatural degenerate degenerates burden trash garbage stink smell kill killed die
    dead death exterminate exterminated eradicate eradicated eliminated gas gassed hanged lynched
    shoot executed murder murdered slaughtered sterilised sterilized deport deported banned expelled
    enslaved slaves property raped beaten suffer pathetic contempt disgrace shit ugly menace threat
    danger dangerous violent aggressive emotional irrational hysterical incompetent incapable weak
    ill sick insane deluded delusional confused drain waste cheats scammers scroungers spongers
    freeloaders backward backwards primitive uncivilised uncivilized barbaric sinners sinful immoral
    perverted deviants defective retarded blight poison curse pest problem enemy enemies lowest
    worst horrible awful nasty gross hideous repugnant despicable losers mistake joke objects beasts
    mongrels maggots insects vanish disappear extinct rot hang bullet puke vomit nuisance sickness
    sin crime crimes drown worse liar thief pig parasite idiot pervert freak savage`,
  /** Show that a reason that names a group is a recommendation. */
  approval: `love loves appreciate wear wears wearing popular perfect great good ideal lovely
    suitable modest traditional made designed owned friendly`,
};
