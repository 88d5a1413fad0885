export const exchangeText = {
  share: {
    title: 'Share story',
    short: 'Share',
    making: 'Making a picture of the story…',
    nothing: 'There is nothing to share: every cell is hidden or blank.',
    cut: 'The picture holds the first {{count}} cells.',
    failed: 'The story could not be shared. Try again.',
  },
};
