export const launchText = {
  start: {
    'open-elsewhere': 'Story Voice is open elsewhere',
    'open-elsewhere-detail':
      'It is open in another tab or window. Use it there, or close that one and try again.',
    failed: 'The stories could not be opened',
    'failed-detail': 'Nothing was changed. Try again, or restart the device.',
    retry: 'Try again',
  },
  lazyPart: {
    title: 'This part has not loaded',
    detail:
      'The app keeps trying, and the stories can still be told. Check the connection, or close the app and open it again.',
  },
  offline: {
    title: 'Offline use',
    saving: 'Saving the app and its pictures on this device. Stay connected for a moment.',
    interrupted: 'Part of the app is not saved on this device yet. It carries on when there is a connection.',
    ready: 'Ready to use offline. The app and all its pictures are on this device.',
    unavailable:
      'Here the app needs its server each time. To use it offline, open it at an https address, outside a private window.',
    dataNotKept:
      'This browser has not promised to keep your stories, and may clear them. Make a backup file, and then install the app from the browser’s menu. If the installed app starts empty, import that file.',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'Your stories are safe. The app tries again by itself, or when you press your switch.',
    recovered: 'Something went wrong, so here is the Library. Your stories are safe.',
  },
};
