import { t } from '../../i18n.js';

export const directionLabel = (word) =>
  ({
    lighter: t('lighter'),
    darker: t('darker'),
    'more saturated': t('more saturated'),
    'less saturated': t('less saturated'),
    redder: t('redder'),
    yellower: t('yellower'),
    greener: t('greener'),
    bluer: t('bluer')
  })[word];
