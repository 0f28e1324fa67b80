import { MAX_NOTE_LENGTH } from '@steadyfork/core'
import { readBackupFile, serializeBackup } from '../../src/services/backupFile'
import {
  buildBackup,
  buildBackupFile,
  buildImportedRecords,
  buildPickedFile,
} from '../support/backups'
import { buildGlucoseReading, buildProfile } from '../support/builders'

const LIMIT_BYTES = 50_000_000
// Three bytes per character in UTF-8.
const LONGEST_NOTE = '€'.repeat(MAX_NOTE_LENGTH)

function readWithFields(fields: object) {
  const content = { format: 'steadyfork-backup', version: 1, ...buildBackup(), ...fields }
  return readBackupFile(buildPickedFile(JSON.stringify(content)))
}

function buildBackupWithLongestNotes(readingCount: number) {
  const records = buildImportedRecords(readingCount)
  const readings = records.readings.map((reading) => ({ ...reading, note: LONGEST_NOTE }))
  return buildBackup({ ...records, readings })
}

describe('readBackupFile', () => {
  it('accepts a byte order mark', async () => {
    const text = await serializeBackup(buildBackup())

    expect(await readBackupFile(buildPickedFile(`\uFEFF${text}`))).toEqual(buildBackup())
  })

  it.each(['', 'date,value\n2027-01-13,126', 'null', '[]', '{"format":"other","version":1}'])(
    'rejects %j as not_backup',
    async (text) => {
      await expect(readBackupFile(buildPickedFile(text))).rejects.toMatchObject({
        code: 'not_backup',
      })
    },
  )

  it('rejects a truncated backup as damaged', async () => {
    const text = await serializeBackup(buildBackup())

    await expect(readBackupFile(buildPickedFile(text.slice(0, -20)))).rejects.toMatchObject({
      code: 'damaged',
    })
  })

  it.each([
    ['an out-of-range reading', { readings: [buildGlucoseReading({ valueMgdl: 601 })] }],
    ['an inverted target range', { profile: buildProfile({ targetLow: 200, targetHigh: 100 }) }],
    ['an incomplete recipe', { recipes: [{ id: 'soup' }] }],
    ['a missing list', { readings: undefined }],
    ['a missing version', { version: undefined }],
  ])('rejects a backup with %s as damaged', async (_name, fields) => {
    await expect(readWithFields(fields)).rejects.toMatchObject({ code: 'damaged' })
  })

  it('rejects a later version as too_new, whatever its content', async () => {
    await expect(readWithFields({ version: 2, readings: {} })).rejects.toMatchObject({
      code: 'too_new',
    })
  })

  it('accepts a file of exactly the size limit', async () => {
    const file = { ...(await buildBackupFile()), sizeBytes: LIMIT_BYTES }

    expect(await readBackupFile(file)).toEqual(buildBackup())
  })

  it('rejects a file above the size limit without reading it', async () => {
    const file = { sizeBytes: LIMIT_BYTES + 1, readText: jest.fn() }

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'too_large' })
    expect(file.readText).not.toHaveBeenCalled()
  })

  it('lets timers run while it validates a long diary', async () => {
    const file = await buildBackupFile(buildImportedRecords(1000))
    const handleTimeout = jest.fn()
    setTimeout(handleTimeout)

    await readBackupFile(file)

    expect(handleTimeout).toHaveBeenCalled()
  })
})

describe('serializeBackup', () => {
  it('fits 15,000 meter readings with the longest notes in the size limit', async () => {
    const file = buildPickedFile(await serializeBackup(buildBackupWithLongestNotes(15_000)))

    expect(file.sizeBytes).toBeLessThan(LIMIT_BYTES)
  })

  it('refuses a backup whose bytes exceed the size limit although its characters do not', async () => {
    await expect(serializeBackup(buildBackupWithLongestNotes(28_000))).rejects.toMatchObject({
      code: 'too_large',
    })
  })

  it('refuses a record that a restore would reject', async () => {
    const backup = buildBackup({ readings: [buildGlucoseReading({ valueMgdl: 601 })] })

    await expect(serializeBackup(backup)).rejects.toMatchObject({ code: 'damaged' })
  })
})
