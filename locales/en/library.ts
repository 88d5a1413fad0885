export const libraryText = {
  styles: { arrows: 'Arrows', pages: 'Pages', swipe: 'Swipe' },
  library: {
    about: {
      arrows: 'One cell at a time, between two arrows',
      pages: 'Tap to speak, and the page turns',
      swipe: 'Swipe along the cells, and tap to speak',
    },
    stories_zero: 'No stories',
    stories_one: '1 story',
    stories_other: '{{count}} stories',
    firstStory: 'Make the first story',
    tryIt: 'Try it',
    tryStyle: 'Try it: a sample story in {{style}}',
    noCode: 'These stories have no edit code. Hold the lock to choose one.',
  },
  sample: {
    title: 'A sample story',
    attention: 'Guess what happened!',
    where: 'We went to the beach',
    what: 'I had a big ice cream',
    who: 'A bird was watching me',
    guess: 'What do you think it did?',
    twist: 'It took my ice cream!',
    feeling: 'I could not stop laughing',
    handOver: 'Has that ever happened to you?',
  },
  grid: {
    empty: 'No stories to tell here yet',
    emptyDetail: 'Hold the lock for a second, then tap any + to add one.',
    hint: 'Tap + to add. Hold a story for its menu.',
    addStory: 'Add a story in slot {{slot}}',
  },
};
