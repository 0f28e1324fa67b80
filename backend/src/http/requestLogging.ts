import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route pattern only: headers hold tokens, and a URL can hold a scanned barcode. */
export function createRequestLogging(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now()
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      }
      logger.info(entry, response.writableFinished ? 'request completed' : 'request aborted')
    })
    next()
  }
}
