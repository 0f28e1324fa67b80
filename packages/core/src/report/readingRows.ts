import type { CalendarDate } from '../calendar'
import { getReadingDate, type Reading } from '../glucose'
import {
  CONTENT_WIDTH_PX,
  DATE_COLUMN_WIDTH_PX,
  DETAIL_PADDING_PX,
  FONT_SIZE_PX,
  LINE_HEIGHT_PX,
  ROW_HEIGHT_PX,
  TIME_COLUMN_WIDTH_PX,
} from './pageLayout'
import type { Report, ReportLocale } from './report'
import { wrapText } from './wrapText'

const DETAIL_WIDTH_EM =
  (CONTENT_WIDTH_PX - DATE_COLUMN_WIDTH_PX - TIME_COLUMN_WIDTH_PX) / FONT_SIZE_PX

/** A text with more paragraphs runs on, separated by slashes, so that its row fits a page. */
const MAX_PARAGRAPH_COUNT = 10

/** A meal or a note below its reading. */
export interface RowDetail {
  label: string
  /** The lines of each paragraph. They print as broken here, so no font can change the height. */
  paragraphs: string[][]
}

export interface ReadingRow {
  reading: Reading
  date: CalendarDate
  details: RowDetail[]
  heightPx: number
}

function layOutDetail(label: string, text: string): RowDetail {
  const paragraphs = text
    .split(/[\n\r]/)
    .map((paragraph) => paragraph.replace(/[^\S\u00a0]+/g, ' ').trim())
    .filter(Boolean)
  const printedParagraphs =
    paragraphs.length > MAX_PARAGRAPH_COUNT ? [paragraphs.join(' / ')] : paragraphs
  return {
    label,
    paragraphs: printedParagraphs.map((paragraph) => wrapText(paragraph, DETAIL_WIDTH_EM)),
  }
}

function getDetailHeightPx({ paragraphs }: RowDetail): number {
  return paragraphs.flat().length * LINE_HEIGHT_PX + DETAIL_PADDING_PX
}

export function layOutReadingRows(report: Report, locale: ReportLocale): ReadingRow[] {
  return report.readings.map((reading) => {
    const details: RowDetail[] = []
    if (reading.type === 'glucose' && reading.meal) {
      details.push(layOutDetail(locale.labels.meal, locale.describeMeal(reading.meal)))
    }
    if (report.includesNotes && reading.note?.trim()) {
      details.push(layOutDetail(locale.labels.note, reading.note))
    }
    return {
      reading,
      date: getReadingDate(reading),
      details,
      heightPx: details.reduce((sum, detail) => sum + getDetailHeightPx(detail), ROW_HEIGHT_PX),
    }
  })
}
