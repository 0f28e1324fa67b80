export * from './decimal'
export * from './email'
export * from './searchText'
