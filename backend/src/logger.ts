import { pino, type DestinationStream, type Logger } from 'pino'

const EMAIL_ADDRESS_PATTERN = /[^\s<>]+@[^\s<>]+/g

// Errors from pg and nodemailer carry the client, query values or the recipient's address.
function serializeError(error: Error & { code?: string }) {
  return {
    type: error.name,
    code: error.code,
    message: error.message.replace(EMAIL_ADDRESS_PATTERN, '[address]'),
  }
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination)
}
