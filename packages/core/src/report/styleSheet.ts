import type { Markup } from './markup'
import {
  CONTENT_WIDTH_PX,
  DATE_COLUMN_WIDTH_PX,
  DETAIL_PADDING_PX,
  FONT_SIZE_PX,
  FOOTER_HEIGHT_PX,
  getBodyHeightPx,
  LINE_HEIGHT_PX,
  ROW_HEIGHT_PX,
  RUNNING_HEADER_HEIGHT_PX,
  TABLE_HEADING_HEIGHT_PX,
  TIME_COLUMN_WIDTH_PX,
  TOP_MARGIN_PX,
} from './pageLayout'
import { PAPER_SIZES, type Paper } from './paper'

export type ReportColors = Record<
  | 'surface'
  | 'border'
  | 'outline'
  | 'text'
  | 'textSecondary'
  | 'primary'
  | 'primaryContainer'
  | 'danger'
  | 'warning',
  string
>

function buildSharedRules(colors: ReportColors): string {
  return `
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
    body { color: ${colors.text}; font-family: Helvetica, Roboto, Arial, sans-serif; }
    h1 { font-size: 24px; line-height: 30px; }
    h2 { margin: 16px 0 4px; font-size: 14px; line-height: 18px; }
    table { width: 100%; border-spacing: 0; }
    th, td { text-align: left; vertical-align: top; }
    th { padding: 3px 0; border-bottom: 1px solid ${colors.text}; vertical-align: bottom; }
    .muted, .source, .label, dt, footer { color: ${colors.textSecondary}; }
    th.source { color: inherit; }
    .low { color: ${colors.danger}; fill: ${colors.danger}; }
    .in_range { color: ${colors.primary}; fill: ${colors.primary}; }
    .high { color: ${colors.warning}; fill: ${colors.warning}; }

    .title, .chart-heading, .running-header, footer { display: flex; justify-content: space-between; gap: 4px 24px; }
    .title { align-items: flex-end; padding-bottom: 10px; border-bottom: 2px solid ${colors.primary}; }
    .name { font-size: 15px; line-height: 21px; font-weight: bold; overflow-wrap: anywhere; }
    dl { display: grid; grid-template-columns: auto auto; gap: 3px 12px; white-space: nowrap; }
    dd { font-weight: bold; }
    .figures, .hba1c-results, .statistics { display: grid; gap: 8px; }
    .figures { margin-top: 12px; }
    .figures > div { padding: 8px 10px; border: 1px solid ${colors.outline}; border-radius: 8px; }
    .figure { font-size: 20px; line-height: 28px; font-weight: bold; }
    .statistics { align-items: start; gap: 12px 32px; margin-top: 10px; }
    .statistics td { padding: 2px 0; border-bottom: 1px solid ${colors.border}; }
    .statistics th + th, .statistics td + td { padding-left: 6px; text-align: right; }

    .chart-heading { align-items: baseline; flex-wrap: wrap; }
    .legend { display: flex; flex-wrap: wrap; gap: 0 14px; }
    .swatch { display: inline-block; width: 16px; height: 9px; border: 1px solid ${colors.textSecondary}; background: ${colors.primaryContainer}; }
    .chart { padding: 4px 0 0 32px; }
    .chart svg { display: block; overflow: visible; }
    .chart text { font-size: 11px; fill: ${colors.text}; }
    .chart line { stroke: ${colors.outline}; stroke-opacity: 0.4; stroke-width: 0.6; }
    .band { fill: ${colors.primaryContainer}; stroke: ${colors.textSecondary}; stroke-width: 0.8; }
    .line { fill: none; stroke: ${colors.outline}; stroke-width: 0.7; vector-effect: non-scaling-stroke; }

    .readings .value { text-align: right; }
    .first-of-day .date { font-weight: bold; }
    .continuation { padding-top: 3px; font-style: italic; }
    .page-number { color: ${colors.text}; white-space: nowrap; }
    footer { border-top: 1px solid ${colors.outline}; padding-top: 8px; }`
}

/** Text in the table never wraps here, so every row has the height that pagination computed. */
function buildPrintRules(colors: ReportColors, paper: Paper): string {
  return `
    body { font-size: ${FONT_SIZE_PX}px; line-height: ${LINE_HEIGHT_PX}px; }
    .page { width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; padding-top: ${TOP_MARGIN_PX}px; }
    .page + .page { page-break-before: always; }
    .page-body { min-height: ${getBodyHeightPx(paper)}px; }
    .running-header { height: ${RUNNING_HEADER_HEIGHT_PX}px; white-space: nowrap; }
    .running-header b { overflow: hidden; text-overflow: ellipsis; }
    footer { height: ${FOOTER_HEIGHT_PX - 6}px; margin-top: 6px; font-size: 10px; line-height: 12px; }
    .figures, .hba1c-results { grid-template-columns: repeat(4, 1fr); }
    .statistics { grid-template-columns: 9fr 11fr; }

    .readings { table-layout: fixed; white-space: nowrap; }
    .readings th { height: ${TABLE_HEADING_HEIGHT_PX}px; }
    .readings .date { width: ${DATE_COLUMN_WIDTH_PX}px; }
    .readings .time { width: ${TIME_COLUMN_WIDTH_PX}px; }
    .readings .flag { width: 160px; padding-left: 28px; }
    .readings .source { width: 90px; }
    .reading td { height: ${ROW_HEIGHT_PX}px; padding-top: 3px; border-top: 1px solid ${colors.border}; }
    .reading:not(.first-of-day) .date { color: ${colors.textSecondary}; }
    .first-of-day td { border-top-color: ${colors.outline}; }
    .detail td { padding-bottom: ${DETAIL_PADDING_PX}px; }
    .detail .label { padding-left: ${DATE_COLUMN_WIDTH_PX}px; font-style: italic; }
    .detail span { display: block; height: ${LINE_HEIGHT_PX}px; }`
}

/** Reflows the same pages to a phone's width, where a scaled-down sheet would be unreadable. */
function buildScreenRules(colors: ReportColors): string {
  return `
    body { padding: 8px; background: ${colors.border}; font-size: 14px; line-height: 1.35; }
    .page { max-width: ${CONTENT_WIDTH_PX}px; margin: 0 auto 8px; padding: 16px 12px; border-radius: 12px; background: ${colors.surface}; }
    .title, .running-header, footer { flex-direction: column; align-items: flex-start; overflow-wrap: anywhere; }
    .running-header { margin-bottom: 8px; }
    footer { margin-top: 12px; font-size: 13px; }
    .figures, .hba1c-results { grid-template-columns: repeat(2, 1fr); }
    .date-tick:nth-child(odd):not(:only-child) { display: none; }
    .chart text { font-size: 12px; }

    .readings, .readings thead, .readings tbody { display: block; }
    .readings tr { display: grid; grid-template-columns: 4.6em 1fr auto 6.2em; column-gap: 6px; }
    .readings thead tr { border-bottom: 1px solid ${colors.text}; }
    .readings th { border: 0; }
    .readings .flag { text-align: right; }
    .readings .date, th.source { display: none; }
    .reading { padding-top: 6px; }
    .readings .first-of-day .date { display: block; grid-column: 1 / -1; margin: 6px 0; border-bottom: 1px solid ${colors.border}; }
    .reading .source { grid-column: 2 / -1; font-size: 12px; }
    .detail .label { font-style: italic; }
    .detail .text { grid-column: 2 / -1; overflow-wrap: anywhere; }`
}

export function renderStyleSheet(colors: ReportColors, paper: Paper): Markup {
  const { width, height } = PAPER_SIZES[paper]
  // iOS ignores the margins of @page and Android those of the print options, so both are zero.
  return {
    html: `<style>
      @page { size: ${width}pt ${height}pt; margin: 0; }
      ${buildSharedRules(colors)}
      @media print { ${buildPrintRules(colors, paper)} }
      @media screen { ${buildScreenRules(colors)} }
    </style>`,
  }
}
