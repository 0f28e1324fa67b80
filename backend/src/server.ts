import { once } from 'node:events'
import type { Express } from 'express'
import { purgeExpiredRows } from './database/purgeExpiredRows.js'
import type { Dependencies } from './dependencies.js'

const PURGE_INTERVAL_MS = 3_600_000
const SHUTDOWN_TIMEOUT_MS = 10_000

/** Serves until SIGINT or SIGTERM, then completes the open requests and closes the pool. */
export async function runServer(
  app: Express,
  { settings, logger, pool }: Dependencies,
): Promise<void> {
  const server = app.listen(settings.port, settings.host)
  await once(server, 'listening')
  logger.info({ host: settings.host, port: settings.port }, 'listening')

  const runPurge = () =>
    purgeExpiredRows(pool).catch((error) => logger.warn({ error }, 'purge failed'))
  const purgeTimer = setInterval(runPurge, PURGE_INTERVAL_MS)
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
  await runPurge()
  await stopSignal

  logger.info('shutting down')
  clearInterval(purgeTimer)
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
  await once(server.close(), 'close')
  await pool.end()
}
