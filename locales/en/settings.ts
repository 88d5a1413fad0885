export const settingsText = {
  settings: {
    title: 'Settings',
    access: 'Access',
    words: 'Word prediction',
    wordLearning: 'Word learning',
    wordLearningHint: 'Suggests the words you use most first.',
    privacy: 'Privacy',
    tracking: 'Data tracking',
    trackingHint: 'Logs what is said for 30 days. A red dot shows that it is on.',
    backup: 'Cloud backup',
    backupHint: 'Puts stories, photos, recordings and the log in this device’s own backup.',
    backupTooLarge:
      'The data is over Android’s limit of 25 MB, so it is not being backed up. Delete photos or recordings that you no longer need.',
    backupFailed: 'The backup setting could not be changed.',
    changeCode: 'Change the edit code',
  },
  credits: { title: 'Credits', notice: 'Full notice' },
};
