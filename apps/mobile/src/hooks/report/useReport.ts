import {
  buildReportCsv,
  buildReportHtml,
  choosePaper,
  PAPER_SIZES,
  type DateRange,
  type ReportData,
  type ReportLocale,
} from '@steadyfork/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createReportLocale, formatReportFileName } from '../../i18n/reportText'
import type { Files, PdfDocument } from '../../native/files'
import type { StackRoutes } from '../../navigation/routes'
import { useAccount, useAdapters, useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useToast } from '../../providers/ToastProvider'
import { readReportData } from '../../services/readReportData'
import type { Queryable } from '../../storage/database'
import { LIGHT_COLORS } from '../../theme'
import { QUERY_KEYS } from '../queryKeys'

function createReportQuery(database: Queryable, range: DateRange) {
  return {
    queryKey: [...QUERY_KEYS.readings, 'report', range],
    queryFn: () => readReportData(database, range),
    // A cached result would be shown, and could be shared, while an edit is still being re-read.
    gcTime: 0,
  }
}

function useReportLocale(): ReportLocale {
  const { t } = useTranslation()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  return useMemo(() => createReportLocale(t, locale, glucoseUnit), [t, locale, glucoseUnit])
}

function useShareMutation<Input>(shareFile: (files: Files, input: Input) => Promise<void>) {
  const { t } = useTranslation()
  const { files } = useAdapters()
  const showToast = useToast()
  return useMutation({
    mutationFn: (input: Input) => shareFile(files, input),
    onError: () => showToast({ message: t('report.shareFailed') }),
  })
}

export function useReportData(range: DateRange) {
  const { database } = useAccount()
  return useQuery(createReportQuery(database, range))
}

export function usePdfDocument({ range, includesNotes, name }: StackRoutes['ReportPreview']) {
  const { t } = useTranslation()
  const { database } = useAccount()
  const settings = useProfile()
  const locale = useReportLocale()
  const paper = choosePaper(useLocale().regionCode)

  const buildDocument = useCallback(
    (data: ReportData): PdfDocument => ({
      fileName: formatReportFileName(t, data.range, 'pdf'),
      pageSize: PAPER_SIZES[paper],
      // Paper is white in the dark theme too.
      html: buildReportHtml({ ...data, settings, includesNotes }, locale, {
        name,
        paper,
        colors: LIGHT_COLORS,
      }),
    }),
    [t, settings, includesNotes, locale, name, paper],
  )
  return useQuery({ ...createReportQuery(database, range), select: buildDocument })
}

export function useSharePdf() {
  return useShareMutation((files, document: PdfDocument) => files.sharePdf(document))
}

export function useShareCsv(includesNotes: boolean) {
  const { t } = useTranslation()
  const settings = useProfile()
  const locale = useReportLocale()
  return useShareMutation((files, data: ReportData) =>
    files.shareTextFile({
      fileName: formatReportFileName(t, data.range, 'csv'),
      text: buildReportCsv({ ...data, settings, includesNotes }, locale),
      mimeType: 'text/csv',
    }),
  )
}
