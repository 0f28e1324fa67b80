import { once } from 'node:events'
import { createServer } from 'node:net'
import { describeError } from '../src/content/ContentError.js'

export async function verifyPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer()
  try {
    await once(server.listen(port, host), 'listening')
  } catch (cause) {
    const lines = [
      `Cannot use port ${port}: ${describeError(cause)}`,
      'Stop the process that listens on it, which may be another `npm run dev`. To run the server',
      'alone on three other ports, use `npm run dev -- --port <first port>` in backend/.',
    ]
    throw new Error(lines.join('\n'), { cause })
  }
  await once(server.close(), 'close')
}
