export const storageText = {
  storage: {
    full: 'Not enough space — nothing was changed.',
    unstorable: 'That holds a value which the app cannot store — nothing was changed.',
    failed: 'The device’s storage failed — nothing was changed. Try again, or restart the app.',
    newerFormat: 'This data is from a newer version of the app, so nothing can be changed. Update the app.',
    noBackup: {
      web: 'A browser has no device backup. This works in the phone app.',
      'expo-go': 'Expo Go cannot change the backup. This works in the installed app.',
      build: 'This build of the app cannot change the device’s backup.',
    },
    unreadable_one: 'One saved item could not be read.',
    unreadable_other: '{{count}} saved items could not be read.',
    unreadableDetail:
      'Nothing has been deleted, and the rest is here. A backup or story file can bring a story back. Dismissing the warning frees its slot.',
    restored: 'Lost data has been restored.',
    restoredDetail: 'The device had lost some of what was saved. Check that your latest changes are here.',
    stray_one: 'Some data may be lost: one file has no story.',
    stray_other: 'Some data may be lost: {{count}} files have no story.',
    strayDetail: 'Such photos and recordings are kept, and the photos are in User Images.',
    review: 'Review',
    reviewTitle: 'A problem with saved data',
    dismiss: 'Dismiss the warning',
    damagedSlot: 'Can’t be read',
    damagedSlotLabel: 'Slot {{number}}: a story that could not be read',
  },
};
