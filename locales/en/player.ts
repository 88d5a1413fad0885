export const playerText = {
  unnamed: { picture: 'Picture', recording: 'Recording', link: 'Link', empty: 'Blank' },
  magnification: {
    title: 'Magnification',
    hint: 'A card grows while it is touched, speaking or highlighted. It cannot grow past the screen.',
    sample: 'My dog',
  },
  player: {
    next: 'Next cell',
    previous: 'Previous cell',
    progress: 'Place in the story',
    position: '{{reached}} of {{total}}',
    editCell: 'Edit cell',
    deadLink: 'Link leads nowhere',
    nothingShown: 'Nothing to tell here right now',
    nothingShownDetail: 'The cells of this story are hidden or blank.',
  },
};
