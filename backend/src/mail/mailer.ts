import { createTransport } from 'nodemailer'
import pTimeout from 'p-timeout'
import { HttpError } from '../http/errors.js'

// Below the app's 8 s request timeout.
const DEFAULT_DEADLINE_MS = 5000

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
  deadlineMs = DEFAULT_DEADLINE_MS,
): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: deadlineMs,
    greetingTimeout: deadlineMs,
    socketTimeout: deadlineMs,
  })
  return async (mail) => {
    try {
      // The transport's timeouts apply per reply, so a slow server needs an overall deadline too.
      await pTimeout(transport.sendMail({ from, ...mail }), { milliseconds: deadlineMs })
    } catch (cause) {
      throw new HttpError('mail_unavailable', 'The SMTP server did not accept the mail', { cause })
    }
  }
}
