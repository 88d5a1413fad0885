export const commonText = {
  appName: 'Story Voice',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    loading: 'Loading',
    save: 'Save',
    undo: 'Undo',
    cell: 'Cell {{position}}',
    percent: '{{percent}}%',
  },
  header: {
    editing: 'Editing',
    showingEverything: 'Showing everything',
    tracking: 'Activity is being tracked',
  },
  slider: { less: '{{label}}: less', more: '{{label}}: more' },
};
