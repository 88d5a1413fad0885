// Project Core, Center for Literacy and Disability Studies, UNC.
const UNIVERSAL_CORE =
  'all can different do finished get go good he help here i in it like look make more not on open put same she ' +
  'some stop that turn up want what when where who why you';
const STORY_WORDS = 'first then next last went we my was yes no';

/** The few words that do most of the work in any sentence, in lower case. */
export const CORE_WORDS: ReadonlySet<string> = new Set(`${UNIVERSAL_CORE} ${STORY_WORDS}`.split(' '));
