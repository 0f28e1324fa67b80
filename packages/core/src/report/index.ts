export * from './buildReportCsv'
export * from './buildReportHtml'
export * from './paper'
export * from './report'
