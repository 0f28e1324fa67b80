import { REPORT_HBA1C_COUNT, type DateRange, type ReportData } from '@steadyfork/core'
import type { Queryable } from '../storage/database'
import { listLatestHba1cReadings, listReadings } from '../storage/readingRepository'

export async function readReportData(database: Queryable, range: DateRange): Promise<ReportData> {
  return {
    range,
    readings: await listReadings(database, range),
    recentHba1cReadings: await listLatestHba1cReadings(database, range.endDate, REPORT_HBA1C_COUNT),
  }
}
