// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import { en } from './en'
import { fr } from './fr'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** `localeTag` includes the region, which decides the format of interpolated numbers. */
export function createI18n(localeTag: string): i18n {
  const instance = createInstance({
    lng: localeTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    interpolation: { escapeValue: false },
    initAsync: false,
  })
  void instance.init()
  return instance
}
