import { cuss } from 'cuss';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { readPackageFile } from './project-files';
import { wordSet } from './word-corrections';

// Model-labelled: flagged by a source, yet ordinary, or needed to talk about one's body, faith or safety.
const HARMLESS = wordSet(`
  abortion abuse addict anus areola babe balls banging bareback barf beanbag bluegum booby bung butt chug chunky
  clansman clansmen clanswoman clanswomen clitoris cocaine cocky condom crack cracker crotch cummings defecate demon
  devil dipstick domination doodoo drug drunk drunken enema erection eros escort excrement fart farted farting fecal
  feces flange flatulence fruitcake gable geez genital god gross guinea heroin herpes homicide homosexual ike incest
  intercourse interracial jeez jesus jig jigger kimchis kink kumquat lactate liquor looser mafia marijuana
  masturbate masturbation molest murder murderer narcotic nigerian niggle niggled niggles niggling nip nipple nook
  nymph oral paddy pansies pansy panties peck pee penis penises pistol pixie pollock pom poo poof poop pooping
  protestant pubic puke pussycat queer racist radical randy rape raped rectum ribbed rigger satan scat screw scrotum
  semen septic sex sexual sexuality sexually shrimping skeet slaughter slave smack snatch snowballing sooty spade
  spank sperm spit stringer stroking suck suicide swallow tang testicle tinker tinkle torture trap triplex trots
  tushy undressing uterus vagina vaginal vomit vulva welfare whit whiz willie yank yankee`);

// Model-labelled: words that only contain the letters of a flagged one.
const HARMLESS_STEMS = new RegExp(
  '^(anal(?!ly|ingus)|annal|artisanal|asso|assyria|chappaq|cockpit|cocksc|cocksure|coriol|cryptanal|cumin|' +
    'cummerb|dicke[nry]|dickin|dickson|eridan|fagin|feckless|fuku|gasmen|gondwana|mishit|oceanus|pachinko|' +
    'pissar|porgies|pussyfoot|rapeseed|rappe|reanal|retardant|shii|traffick|vandyke)',
);

// Model-labelled: disability slurs, and a few other terms, that the sources miss.
const MISSED = wordSet(`
  cretin cretinous crip cripple crippled dimwit dumbass dummies feebleminded freak gimp gimpy halfwit imbecile
  imbecilic loonies loony lunatic midget mongolism mongoloid moronic nutcase psycho retardate schizo simpleton
  spaz spazz subnormal tard arse bollix douche douchebag jackasses negresses pervert shite trannies whoring`);

const NAUGHTY = new Set<string>(JSON.parse(readPackageFile('naughty-words/en.json')));
const obscenity = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// cuss rates 0 for words that are seldom rude, such as "banana".
const isListed = (word: string) =>
  (Object.hasOwn(cuss, word) && cuss[word] !== 0) || NAUGHTY.has(word) || MISSED.has(word);

/** Whether a folded word is held back from suggestions until the user has used it. */
export function isBlocked(word: string): boolean {
  const forms = [word, word.replace(/(?<!s)s$/, '')];
  if (forms.some((form) => HARMLESS.has(form))) return false;
  return forms.some(isListed) || (!HARMLESS_STEMS.test(word) && obscenity.hasMatch(word));
}
