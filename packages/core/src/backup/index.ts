export * from './mergeRules'
export * from './userRecords'
