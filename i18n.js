import { createInstance } from 'i18next';
import en from './locales/en.json' with { type: 'json' };

// Free of React, so that the rules, the server and the scripts speak through it too.
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Keys are English sentences, so dots and colons in them are only punctuation.
  keySeparator: false,
  nsSeparator: false,
  // React draws text as text. Users' text may hold braces, which stay as they are.
  interpolation: { escapeValue: false, skipOnVariables: true }
});

export const { t } = i18n;
