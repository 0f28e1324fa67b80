import { fileURLToPath } from 'node:url'

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url))
