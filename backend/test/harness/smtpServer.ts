import { once } from 'node:events'
import { createServer, type AddressInfo, type Server } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`
}

export async function startSmtpServer() {
  const mails: ParsedMail[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((mail) => {
        mails.push(mail)
        callback()
      }, callback)
    },
  })
  return { smtpUrl: await listenOnLoopback(smtpServer.server), mails }
}

/** Accepts connections and never sends a greeting. */
export function startStalledSmtpServer(): Promise<string> {
  return listenOnLoopback(createServer((socket) => socket.resume()))
}
