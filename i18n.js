import { init, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';

addPlugin(initReactI18next);
init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Keys are English sentences, so dots and colons in them are only punctuation.
  keySeparator: false,
  nsSeparator: false,
  // React draws text as text.
  interpolation: { escapeValue: false }
});
