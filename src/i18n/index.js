// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { formatNumber } from '@/lib/numberFormat';

import { en } from './en';
import { zh } from './zh';

function createI18n(language, translation) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('grouped', formatNumber);
  return i18n;
}

export const I18N_INSTANCES = { en: createI18n('en', en), zh: createI18n('zh', zh) };

/** Returns `preference`, or for "system" the first supported language among `deviceLocales`, or else English. */
export function resolveLanguage(preference, deviceLocales) {
  const candidates = [preference, ...deviceLocales.map((locale) => locale.languageCode)];
  return candidates.find((language) => language in I18N_INSTANCES) ?? 'en';
}
