// Model-labelled: words that film subtitles make look common. Those with which a child reports pain or harm are
// left out on purpose, such as hurt, hit, choked, stabbed, blood, bully, abuse, molested, touched and died.

/** Every word that starts with one of these. */
const STEMS = {
  sex: `abortion adultere adultero adultery aphrodisia arous bordello chlamydia clitor concubin copulat
    courtesan ejaculat erecti erot foreplay fornicat genital gigolo gonorrh harlot herpes impoten incest
    intercourse lecher lewd libid lingerie lustful masturbat mistress nipple nudi nympho orgas pedophil
    penis phall porn promiscu prostitut raunch scrot seduc sensual sexi sexu sodomi sperm stripper
    striptease syphil testic vagin virginit vulva womaniz`,
  violence: `ammunition arson assassin autops bayonet bazooka behead bloodbath bloodshed bloodthirst cadaver
    cannibal carnage corpse crucif cyanide decapitat disembowel dismember electrocut euthan eviscerat
    execution exsanguin firearm gallows genocid grenade guillotin gunfi gunm gunn gunp gunsh gunsl handgun
    hijack hitman holocaust homicid hostage jihad kamikaze kidnap kill manslaughter massacr morgue munition
    murder mutilat pistol revolver rifle shooter shootout shotgun slaughter sniper strangler suicid terroris
    tortur weapon`,
  drugs: `addict alcohol amphetamine ayahuasca booz bourbon cannabis cigar cocaine cocktail cognac cokehead
    drunk ecstasy fentanyl hangover hashish hungover intoxicat junkie ketamine liqueur liquor marijuana
    martini methamph narcot nicotine opiate opioid opium overdos peyote psilocybin tequila tobacco vodka
    whiskey whisky`,
  gambling: `casino gambl`,
};

/** Whole words, with their plurals. */
const WORDS = {
  sex: `anus anuses bawdy bimbo condom erect harem hickey lube lust lusting lusty nude pimping pubic rape
    raped semen sex sexed sexes sexless sexting tryst virgin`,
  violence: `ammo bomb bombed bomber bombing bullet dagger execute executed gore gory gun lynched lynching
    mafia noose nuked slain slave slavery slay slayer uzi`,
  drugs: `beer brandy cig doped doping drug gin heroin narc rum stoned stoner vape vaping`,
  swearing: `badass cojones damned hell scumbag sodding`,
};

const LETTERS_NEEDED = 4;

const anyOf = (groups: Record<string, string>) => Object.values(groups).join(' ').replace(/\s+/g, '|');
const MATURE_WORD = new RegExp(`^(?:${anyOf(STEMS)}|(?:${anyOf(WORDS)})s?$)`);

/** A word about sex, violence, drugs and the like is offered only from its fourth letter. Both are folded. */
export const isTooSoonFor = (word: string, prefix: string) =>
  prefix.length < LETTERS_NEEDED && MATURE_WORD.test(word);
