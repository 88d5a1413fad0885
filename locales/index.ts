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

const sentences = new Map<unknown, unknown>();

/**
 * For code outside components, and for the parts that screens repeat: `useTranslation` is slow to mount. A sentence
 * with nothing to fill in is looked up only once.
 */
export const t = new Proxy(i18n.getFixedT('en'), {
  apply(translate, self, given: unknown[]) {
    const lookUp = (): unknown => Reflect.apply(translate, self, given);
    if (given.length > 1) return lookUp();
    if (!sentences.has(given[0])) sentences.set(given[0], lookUp());
    return sentences.get(given[0]);
  },
});
