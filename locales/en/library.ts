export const libraryText = {
  styles: { arrows: 'Arrows', pages: 'Pages', swipe: 'Swipe' },
  library: {
    about: {
      arrows: 'One cell at a time, between two arrows',
      pages: 'Tap to speak, and the page turns',
      swipe: 'Swipe along the eight cells',
    },
    stories_zero: 'No stories',
    stories_one: '1 story',
    stories_other: '{{count}} stories',
    empty: 'To add the first story, hold the lock for a second and enter a code.',
    pickAStyle: 'Pick a style, then tap any + to type a story.',
    noCode: 'These stories have no edit code. Hold the lock to choose one.',
  },
  grid: {
    empty: 'No stories to tell here yet',
    emptyDetail: 'Hold the lock for a second, then tap any + to add one.',
    hint: 'Tap + to add. Hold a story for its menu.',
    addStory: 'Add a story in slot {{slot}}',
  },
};
