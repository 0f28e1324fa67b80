import { createServer, type Server } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { listenOnLoopback } from './loopback.js'

async function listenForSmtp(server: Server): Promise<string> {
  return `smtp://127.0.0.1:${await listenOnLoopback(server)}`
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
  return { smtpUrl: await listenForSmtp(smtpServer.server), mails }
}

/** Accepts connections and never sends a greeting. */
export function startStalledSmtpServer(): Promise<string> {
  return listenForSmtp(createServer((socket) => socket.resume()))
}
