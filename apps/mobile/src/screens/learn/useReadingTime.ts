import { estimateReadingMinutes, type Article } from '@steadyfork/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

/** Returns the localised reading time, as `3 min read`. */
export function useReadingTime({ body }: Article): string {
  const { t } = useTranslation()
  const minutes = useMemo(() => estimateReadingMinutes(body), [body])
  return t('learn.readingTime', { minutes })
}
