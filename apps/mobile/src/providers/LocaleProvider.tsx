import { useEffect, useMemo, useState, type PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { AppState } from 'react-native'
import { createI18n } from '../i18n/createI18n'
import { createFormatters, type Formatters } from '../i18n/formatters'
import { chooseLanguage, type Language } from '../i18n/languages'
import type { DeviceLocale } from '../native/adapters'
import { useAdapters } from './contexts'
import { createRequiredContext } from './createRequiredContext'

interface Locale extends Omit<DeviceLocale, 'languageCodes'>, Formatters {
  language: Language
  /** The app's language with the phone's region, as `en-GB`. */
  localeTag: string
}

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleProvider')
export { useLocale }

/** Android applies a change of language or region without restarting the app. */
function useDeviceLocale(): DeviceLocale {
  const { readDeviceLocale } = useAdapters()
  const [deviceLocale, setDeviceLocale] = useState(readDeviceLocale)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDeviceLocale(readDeviceLocale()),
    )
    return () => subscription.remove()
  }, [readDeviceLocale])

  return deviceLocale
}

interface Props extends PropsWithChildren {
  chosenLanguage: Language | null
}

export function LocaleProvider({ chosenLanguage, children }: Props) {
  const { languageCodes, regionCode, firstWeekday, uses24HourClock } = useDeviceLocale()
  const language = chosenLanguage ?? chooseLanguage(languageCodes)
  const localeTag = regionCode ? `${language}-${regionCode}` : language

  const i18n = useMemo(() => createI18n(localeTag), [localeTag])
  const locale = useMemo(
    () => ({
      language,
      localeTag,
      regionCode,
      firstWeekday,
      uses24HourClock,
      ...createFormatters(localeTag, uses24HourClock),
    }),
    [language, localeTag, regionCode, firstWeekday, uses24HourClock],
  )

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  )
}
