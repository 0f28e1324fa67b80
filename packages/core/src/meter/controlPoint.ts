// The messages of the Record Access Control Point (0x2A52). The app never sends "delete".
import { readUint16, readUint8 } from './bytes'

const REQUEST_OPCODES = { report: 0x01, abort: 0x03, count: 0x04 }
const RESPONSE_OPCODES = { count: 0x05, status: 0x06 }
const OPERATORS = { none: 0x00, all: 0x01, greaterOrEqual: 0x03 }
const SEQUENCE_NUMBER_FILTER = 0x01
const RESPONSE_LENGTH = 4

/** Success, and "no records found", which old CareSens firmware sends after its records. */
const SUCCESS_CODES = [0x01, 0x06]
/** An invalid or unsupported operator or operand. */
const FILTER_REFUSAL_CODES = [0x03, 0x04, 0x05, 0x09]

/** A null `fromSequence` selects every record; a number is inclusive. */
export type ControlPointRequest =
  { procedure: 'report' | 'count'; fromSequence: number | null } | { procedure: 'abort' }

export interface ControlPointResponse {
  status: 'success' | 'filter_refused' | 'failure'
  recordCount?: number
}

export function encodeControlPointRequest(request: ControlPointRequest): Uint8Array {
  const opcode = REQUEST_OPCODES[request.procedure]
  if (request.procedure === 'abort') return Uint8Array.of(opcode, OPERATORS.none)

  const { fromSequence } = request
  if (fromSequence === null) return Uint8Array.of(opcode, OPERATORS.all)
  const operand = [SEQUENCE_NUMBER_FILTER, fromSequence & 0xff, fromSequence >> 8]
  return Uint8Array.of(opcode, OPERATORS.greaterOrEqual, ...operand)
}

/** Returns null when `packet` is malformed or answers a procedure other than `procedure`. */
export function parseControlPointResponse(
  packet: Uint8Array,
  procedure: ControlPointRequest['procedure'],
): ControlPointResponse | null {
  if (packet.length < RESPONSE_LENGTH) return null
  const opcode = readUint8(packet, 0)
  if (opcode === RESPONSE_OPCODES.count && procedure === 'count') {
    return { status: 'success', recordCount: readUint16(packet, 2) }
  }
  if (opcode !== RESPONSE_OPCODES.status || readUint8(packet, 2) !== REQUEST_OPCODES[procedure]) {
    return null
  }

  const code = readUint8(packet, 3)
  if (SUCCESS_CODES.includes(code)) return { status: 'success' }
  return { status: FILTER_REFUSAL_CODES.includes(code) ? 'filter_refused' : 'failure' }
}
