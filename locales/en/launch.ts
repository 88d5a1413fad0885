export const launchText = {
  start: {
    'open-elsewhere': 'Story Voice is open elsewhere',
    'open-elsewhere-detail':
      'It is open in another tab or window. Use it there, or close that one and try again.',
    failed: 'The stories could not be opened',
    'failed-detail': 'Nothing was changed. Try again, or restart the device.',
    retry: 'Try again',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'Your stories are safe.',
    recovered: 'Something went wrong, so here is the Library. Your stories are safe.',
  },
};
