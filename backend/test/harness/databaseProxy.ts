import { connect, createServer, type Socket } from 'node:net'
import { onTestFinished } from 'vitest'
import { listenOnLoopback } from './loopback.js'

/** Starts a TCP proxy in front of the test database, to simulate outages. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl)
  const clientSockets = new Set<Socket>()
  let isOnline = true

  const server = createServer({ allowHalfOpen: true }, (clientSocket) => {
    if (!isOnline) return void clientSocket.destroy()
    const databaseSocket = connect(Number(port || 5432), hostname)
    clientSocket.pipe(databaseSocket).pipe(clientSocket)
    clientSocket.on('error', () => databaseSocket.destroy())
    clientSocket.on('close', () => databaseSocket.destroy())
    databaseSocket.on('error', () => clientSocket.destroy())
    clientSockets.add(clientSocket)
  })
  const proxyUrl = new URL(databaseUrl)
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`

  /** Drops the open connections and every new one. */
  function goOffline(): void {
    isOnline = false
    for (const socket of clientSockets) socket.destroy()
  }

  function goOnline(): void {
    isOnline = true
  }

  /** Keeps the open connections, but forwards nothing that they send. */
  function stallConnections(): void {
    for (const socket of clientSockets) socket.unpipe()
  }

  onTestFinished(goOffline)
  return { databaseUrl: proxyUrl.href, goOffline, goOnline, stallConnections }
}
