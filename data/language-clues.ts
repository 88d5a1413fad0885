// Model-labelled, in the form that foldText gives.
const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Accented words that English has borrowed. */
export const LOANWORDS = wordSet(`
  acai applique blase brulee cafe canape chateau cliche consomme creme crepe debut decor deja eclair elite entree
  facade fete fiance fiancee flambe frappe glace habanero jalapeno matinee naive naivete nee pate pina pinata
  pokemon protege puree quinceanera resume role rose saute sauteed seance soiree souffle touche uber voila`);

export const ENGLISH_CLUES = wordSet(`
  and are at but can did for friend from go had has have he her here his i is it like love my not of on our said saw
  she that the then there they this to want was we went were what when where who with you your`);

/** Common words of Spanish, French, German, Italian, Portuguese and Dutch that are not also English. */
export const FOREIGN_CLUES = wordSet(`
  agua bien buenas buenos casa comer como dias donde el es esta estoy fuimos gracias gusta hambre hola
  jugar la mas mi mucho muy nosotros parque pero por que quiero te tengo una vamos
  aime au avec bonjour c'est dans elle est et faim j'ai je jouer le les merci nous oui suis tres tu un une veux vous
  auf bitte danke das der ein eine gehen guten habe ich ist liebe mein meine mochte nein nicht sind spielen und wir
  buongiorno che giocare grazie il sono voglio
  brincar eu nao obrigada obrigado quero uma voce
  een het ik niet spelen wil`);
