export type { Article } from '@steadyfork/api-client'
