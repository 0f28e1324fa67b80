import type { Request, Response } from 'express'
import type { Logger } from 'pino'
import { pinoHttp } from 'pino-http'

/** Logs the route pattern only: headers hold tokens, and a URL can hold a scanned barcode. */
export function createRequestLogging(logger: Logger) {
  const describeRequest = (request: Request, response: Response, durationMs: number) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs,
  })
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customSuccessObject: (request, response, { responseTime }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeRequest(request, response, responseTime),
  })
}
