import { createTransport } from 'nodemailer'
import pTimeout from 'p-timeout'
import { HttpError } from '../http/errors.js'

// Below the app's 8 s request timeout.
const DEFAULT_TIMEOUT_MS = 5000

export interface Mail {
  to: string
  replyTo?: string
  subject: string
  text: string
  html?: string
}

/** Resolves when the SMTP server has accepted the mail; otherwise throws a 503. */
export type SendMail = (mail: Mail) => Promise<void>

export function createMailSender(
  smtpUrl: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  })
  return async (mail) => {
    try {
      // The transport's timeouts apply per reply, so a slow server needs an overall timeout too.
      await pTimeout(transport.sendMail({ from, ...mail }), { milliseconds: timeoutMs })
    } catch (cause) {
      throw new HttpError('mail_unavailable', 'The SMTP server did not accept the mail', { cause })
    }
  }
}
