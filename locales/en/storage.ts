export const storageText = {
  storage: {
    full: 'Not enough space — nothing was changed.',
    newerFormat: 'This data is from a newer version of the app, so nothing can be changed. Update the app.',
    unreadable_one: 'One saved item could not be read. It is kept untouched, and the rest is here.',
    unreadable_other:
      '{{count}} saved items could not be read. They are kept untouched, and the rest is here.',
  },
};
