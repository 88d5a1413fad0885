export const storageText = {
  storage: {
    full: 'Not enough space — nothing was changed.',
    unstorable: 'That holds a value which the app cannot store — nothing was changed.',
    failed: 'The device’s storage failed — nothing was changed. Try again, or restart the app.',
    newerFormat: 'This data is from a newer version of the app, so nothing can be changed. Update the app.',
    unreadable_one: 'One saved item could not be read. It is kept untouched, and the rest is here.',
    unreadable_other:
      '{{count}} saved items could not be read. They are kept untouched, and the rest is here.',
    restored: 'The device lost some saved data, which has been restored. Check your latest changes.',
    stray_one: 'A photo or recording has no story, so some data may have been lost. The file is kept.',
    stray_other:
      '{{count}} photos or recordings have no story, so some data may have been lost. They are kept.',
    noBackup: {
      web: 'A browser has no device backup. This works in the phone app.',
      'expo-go': 'Expo Go cannot change the backup. This works in the installed app.',
      build: 'This build of the app cannot change the device’s backup.',
    },
    review: 'Review',
    reviewTitle: 'Stop showing this message?',
    unreadableDetail:
      'Nothing is deleted. The slot of a story that could not be read becomes free, and a backup or story file can bring the story back.',
    strayDetail: 'Photos without a story are in User Images.',
    dismiss: 'Dismiss',
    damagedSlot: 'Can’t be read',
    damagedSlotLabel: 'Slot {{number}}: a story that could not be read',
  },
};
