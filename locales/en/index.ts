import { activityText } from './activity';
import { commonText } from './common';
import { editorText } from './editor';
import { exchangeText } from './exchange';
import { launchText } from './launch';
import { libraryText } from './library';
import { lockText } from './lock';
import { pagesText } from './pages';
import { picturesText } from './pictures';
import { playerText } from './player';
import { scanningText } from './scanning';
import { settingsText } from './settings';
import { storageText } from './storage';
import { visibilityText } from './visibility';
import { voiceText } from './voice';
import { wordsText } from './words';

export const en = {
  ...activityText,
  ...commonText,
  ...editorText,
  ...exchangeText,
  ...launchText,
  ...libraryText,
  ...lockText,
  ...pagesText,
  ...picturesText,
  ...playerText,
  ...scanningText,
  ...settingsText,
  ...storageText,
  ...visibilityText,
  ...voiceText,
  ...wordsText,
};
