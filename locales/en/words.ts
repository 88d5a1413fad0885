export const wordsText = {
  words: {
    title: 'Learned words',
    uses_one: '1 use',
    uses_other: '{{count}} uses',
    empty: 'No words yet',
    emptyDetail: 'With word learning on, the words you pick and save are counted here.',
    remove: 'Remove “{{word}}”',
    removed: '“{{word}}” is removed. Using it teaches it again.',
    clearTitle: 'Clear all learned words?',
    failed: 'The learned words could not be read or saved.',
  },
};
