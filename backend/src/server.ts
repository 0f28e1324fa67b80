import { once } from 'node:events'
import { createServer, type Server, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Express } from 'express'
import { verifyConnection } from './database/pool.js'
import { purgeExpiredRows } from './database/purgeExpiredRows.js'
import type { Dependencies } from './dependencies.js'

const PURGE_INTERVAL_MS = 3_600_000
const SHUTDOWN_TIMEOUT_MS = 10_000

function trackOpenResponses(server: Server): ReadonlySet<ServerResponse> {
  const openResponses = new Set<ServerResponse>()
  server.on('request', (_request, response) => {
    openResponses.add(response)
    response.on('close', () => openResponses.delete(response))
  })
  return openResponses
}

async function closeServer(server: Server, openResponses: Iterable<ServerResponse>): Promise<void> {
  // close() ends only idle connections. A busy one would stay alive and accept further requests.
  for (const response of openResponses) {
    if (!response.headersSent) response.setHeader('Connection', 'close')
  }
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
  await once(server.close(), 'close')
}

/** Serves until SIGINT or SIGTERM, then completes the open requests and closes the pool. */
export async function runServer(
  app: Express,
  { settings, logger, pool }: Dependencies,
): Promise<void> {
  await verifyConnection(pool)

  const server = createServer(app)
  const openResponses = trackOpenResponses(server)
  await once(server.listen(settings.port, settings.host), 'listening')
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
  logger.info({ port: (server.address() as AddressInfo).port }, 'listening')

  const runPurge = () =>
    purgeExpiredRows(pool).catch((error) => logger.warn({ error }, 'purge failed'))
  const purgeTimer = setInterval(runPurge, PURGE_INTERVAL_MS)
  await runPurge()
  await stopSignal

  logger.info('shutting down')
  clearInterval(purgeTimer)
  await closeServer(server, openResponses)
  await pool.end()
}
