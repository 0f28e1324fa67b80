export const LANGUAGES = ['en', 'fr'] as const

export type Language = (typeof LANGUAGES)[number]

/** Returns the first of the phone's languages that the app has, or English. */
export function chooseLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.find((code): code is Language =>
      LANGUAGES.some((language) => language === code),
    ) ?? 'en'
  )
}
