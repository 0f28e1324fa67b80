// The measurements that pagination and the style sheet share, in CSS pixels.
import { PAPER_SIZES, type Paper } from './paper'

export const CONTENT_WIDTH_PX = 672
export const FONT_SIZE_PX = 12
export const LINE_HEIGHT_PX = 15
export const DATE_COLUMN_WIDTH_PX = 116
export const TIME_COLUMN_WIDTH_PX = 80

export const TOP_MARGIN_PX = 48
export const RUNNING_HEADER_HEIGHT_PX = 30
/** An upper bound, which allows for a name and labels that wrap. */
export const SUMMARY_HEIGHT_PX = 690
export const TABLE_HEADING_HEIGHT_PX = 24
export const ROW_HEIGHT_PX = 22
export const DETAIL_PADDING_PX = 3
export const FOOTER_HEIGHT_PX = 40
const BOTTOM_MARGIN_PX = 28

/** iOS prints 1.25 pixels to the point and Android 1.33. A page that fits iOS fits both. */
const MIN_PIXELS_PER_POINT = 1.25

/** Returns the height between the top margin and the footer. */
export function getBodyHeightPx(paper: Paper): number {
  const pageHeightPx = Math.floor(PAPER_SIZES[paper].height * MIN_PIXELS_PER_POINT)
  return pageHeightPx - TOP_MARGIN_PX - FOOTER_HEIGHT_PX - BOTTOM_MARGIN_PX
}
