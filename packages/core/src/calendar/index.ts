export * from './calendarDate'
