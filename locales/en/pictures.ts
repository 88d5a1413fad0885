export const picturesText = {
  pictures: {
    title: 'Picture',
    camera: 'Camera',
    library: 'Image Library',
    device: 'Device Photos',
    user: 'User Images',
    importing: 'Adding the photo…',
    remove: 'Remove picture',
    notAPicture: 'That file is not a picture that can be opened. Nothing was changed.',
    search: 'Search pictures',
    noMatch: 'No picture matches',
    noMatchDetail: 'Try a simpler word, or clear the search to see them all.',
    noUserImages: 'No photos yet',
    noUserImagesDetail:
      'Photos from the Camera and from Device Photos are here once they are saved in a story.',
    photoFrom: 'Photo from {{date}}',
    delete: 'Delete this unused photo',
    deleteTitle: 'Delete this photo forever?',
  },
  camera: {
    denied: 'Camera access is off — enable it in Settings',
    broken: 'The camera could not be started. Close any other app that uses it, or use Device Photos.',
    failed: 'The photo could not be taken. Try again.',
    capture: 'Take the photo',
    flip: 'Use the other camera',
  },
};
