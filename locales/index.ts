import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  nsSeparator: false,
  initAsync: false,
  showSupportNotice: false,
  // React Native draws text as text, and escaping would put "&#39;" in people's titles.
  interpolation: { escapeValue: false },
});

/** For code outside components, and for the parts that screens repeat: `useTranslation` is slow to mount. */
export const t = i18n.getFixedT('en');
