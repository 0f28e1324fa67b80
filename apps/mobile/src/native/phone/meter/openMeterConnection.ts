import {
  canSendKetoneResults,
  hasReversedSequence,
  parseDateTime,
  type MeterIdentity,
  type MeterTime,
} from '@steadyfork/core'
import { MeterError, type MeterConnection } from '../../meterClient'
import { convertBleError, getAttStatus } from './bleErrors'
import type { GattLink } from './GattLink'
import type { CharacteristicName } from './gattUuids'
import { RecordTransfer } from './RecordTransfer'
import { retryOperation } from './retryOperation'

function readProtected(link: GattLink, name: CharacteristicName): Promise<Uint8Array> {
  return retryOperation(link, () => link.read(name))
}

async function readText(link: GattLink, name: CharacteristicName): Promise<string> {
  const bytes = await readProtected(link, name)
  // Fixed-width fields are padded with NUL.
  return String.fromCharCode(...bytes.filter((byte) => byte !== 0)).trim()
}

/** A failed read throws: a partial identity would make a known meter's records look new. */
async function readIdentity(link: GattLink): Promise<MeterIdentity> {
  const manufacturer = await readText(link, 'manufacturer')
  const model = await readText(link, 'model')
  const serialNumber = await readText(link, 'serialNumber')
  const systemIdBytes = serialNumber ? [] : [...(await readProtected(link, 'systemId'))]
  const systemId = systemIdBytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')
  return { manufacturer, model, serialNumber, systemId }
}

/** A meter that lists no features has every sensor status bit honoured. */
async function readFeatures(link: GattLink): Promise<number> {
  const [lowByte = 0xff, highByte = 0xff] = await readProtected(link, 'feature')
  return lowByte | (highByte << 8)
}

async function readClockTime(link: GattLink): Promise<MeterTime | null> {
  try {
    const name = link.hasCharacteristic('dateTime') ? 'dateTime' : 'currentTime'
    return parseDateTime(await link.read(name))
  } catch (error) {
    // The clock only feeds a hint, so the import goes on when the meter refuses the read.
    if (getAttStatus(error) === null) throw error
    return null
  }
}

/** Connects and reads what describes the meter. Closes `link` when that fails. */
export async function openMeterConnection(link: GattLink): Promise<MeterConnection> {
  try {
    await link.open()
    if (!link.hasCharacteristic('measurement') || !link.hasCharacteristic('controlPoint')) {
      throw new MeterError('unsupported_meter')
    }
    const identity = await readIdentity(link)
    if (hasReversedSequence(identity)) throw new MeterError('unsupported_meter')
    const capabilities = {
      features: await readFeatures(link),
      canSendKetoneResults: canSendKetoneResults(identity),
    }

    return {
      identity,
      clockTime: await readClockTime(link),
      readRecords: (request) =>
        new RecordTransfer(link, capabilities, request).run().catch((error: unknown) => {
          throw convertBleError(error)
        }),
      disconnect: () => link.close(),
    }
  } catch (error) {
    await link.close()
    throw convertBleError(error)
  }
}
