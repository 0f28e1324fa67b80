export type { Article } from '@steadyfork/api-client'
export * from './articleSearch'
export * from './articleSelection'
export * from './readingTime'
