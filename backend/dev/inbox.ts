import { MailDev } from 'maildev'

export const LOOPBACK_HOST = '127.0.0.1'

/** Starts a local SMTP server with a web inbox, both on loopback. */
export async function startInbox(smtpPort: number, webPort: number): Promise<MailDev> {
  const inbox = new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: LOOPBACK_HOST,
    webIp: LOOPBACK_HOST,
    silent: true,
  })
  await inbox.start()
  return inbox
}
