import notices from './notices.json';

export interface Credit {
  title: string;
  credit: string;
  licence: string;
  notice: string;
}

export const CREDITS: Credit[] = [
  {
    title: 'Pictures',
    credit: 'OpenMoji, by HfG Schwäbisch Gmünd and contributors',
    licence: 'CC BY-SA 4.0',
    notice:
      'All emojis designed by OpenMoji (https://openmoji.org), the open-source emoji and icon project. ' +
      'License: CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/). They come without warranty.\n\n' +
      'The pictures were converted from SVG to WebP, and a few were renamed. Pictures for some core words were ' +
      'drawn for this app, partly from OpenMoji shapes. All are shared under the same licence.',
  },
  {
    title: 'Core words',
    credit: 'Universal Core vocabulary, by Project Core, Center for Literacy and Disability Studies, UNC',
    licence: 'Used with credit',
    notice:
      'The 36 Universal Core words come from Project Core, at the Center for Literacy and Disability Studies, ' +
      'University of North Carolina at Chapel Hill. This app adds ten words for telling stories, and uses none of ' +
      'Project Core’s symbols or boards.',
  },
  {
    title: 'Spelling',
    credit: 'SCOWL, by Kevin Atkinson and contributors',
    licence: 'SCOWL licence (permissive)',
    notice: notices.scowl,
  },
  {
    title: 'Word frequency',
    credit: 'OpenSubtitles 2024, from OPUS (Helsinki-NLP), as prepared by zxcvbn-ts',
    licence: 'ODC-BY',
    notice:
      `${notices.openSubtitles}\n\nLicence text: https://opendatacommons.org/licenses/by/1-0/\n\n` +
      'This app adds model-labelled places for contractions and one-letter words.',
  },
  {
    title: 'Word filter: cuss',
    credit: 'cuss, by Titus Wormer',
    licence: 'MIT',
    notice: notices.cuss,
  },
  {
    title: 'Word filter: Obscenity',
    credit: 'Obscenity, by Joseph Liu',
    licence: 'MIT',
    notice: notices.obscenity,
  },
  {
    title: 'Word filter: naughty-words',
    credit: 'List of Dirty, Naughty, Obscene, and Otherwise Bad Words, by Shutterstock and contributors',
    licence: 'CC BY 4.0',
    notice:
      '© 2012–2020 Shutterstock, Inc. This work is licensed under a Creative Commons Attribution 4.0 International ' +
      'License (https://creativecommons.org/licenses/by/4.0/). It comes without warranty.\n\n' +
      'The English list was merged with two others and given model-labelled corrections.',
  },
];
