import fc from 'fast-check'
import { createBackup, restoreBackup, shareBackup } from '../../src/services/backUpAndRestore'
import { readBackupFile, serializeBackup, type Backup } from '../../src/services/backupFile'
import { deleteLocalData } from '../../src/services/deleteLocalData'
import {
  listPublishedItems,
  listRecipesByIds,
  saveSyncedItems,
} from '../../src/storage/catalogueRepository'
import type { Database } from '../../src/storage/database'
import { findLastBackupTime, saveLastBackupTime } from '../../src/storage/lastBackupRepository'
import { findProfile } from '../../src/storage/profileRepository'
import { readUserRecords } from '../../src/storage/userRecordsRepository'
import { createFakeAdapters } from '../fakes/adapters'
import { createTestDatabase } from '../fakes/sqlite'
import { backupArbitrary } from '../support/backupArbitrary'
import { buildBackup, buildImportedRecords, buildPickedFile } from '../support/backups'
import {
  buildGlucoseReading,
  buildPlanEntry,
  buildProfile,
  buildRecipe,
  buildShoppingItem,
  CURRENT_WEEK,
  NOW,
} from '../support/builders'

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 40 }

const restoreRecords = (database: Database, records: Partial<Backup>) =>
  restoreBackup(database, buildBackup(records), 'user')

async function createDatabaseWith(records: Partial<Backup> = {}): Promise<Database> {
  const database = await createTestDatabase()
  await restoreRecords(database, records)
  return database
}

async function exportAndRead(database: Database): Promise<Backup> {
  const text = await serializeBackup(await createBackup(database, new Date(NOW)))
  return readBackupFile(buildPickedFile(text))
}

describe('the round trip', () => {
  it('gives a new phone the same records', async () => {
    await fc.assert(
      fc.asyncProperty(backupArbitrary, async (records) => {
        const backup = await exportAndRead(await createDatabaseWith(records))

        expect(await exportAndRead(await createDatabaseWith(backup))).toEqual(records)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it('adds nothing on a second restore', async () => {
    await fc.assert(
      fc.asyncProperty(backupArbitrary, async (records) => {
        expect(await restoreRecords(await createDatabaseWith(records), records)).toBe(0)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it.each([1000, 2001])(
    'keeps all of %i readings across statement batches',
    async (readingCount) => {
      const records = buildImportedRecords(readingCount)

      expect(await exportAndRead(await createDatabaseWith(records))).toEqual(buildBackup(records))
    },
  )
})

describe('createBackup', () => {
  it('holds only the recipes of the plan, the favourites and the linked meals', async () => {
    const database = await createDatabaseWith({
      recipes: ['favourite', 'linked', 'planned', 'unused'].map((id) => buildRecipe({ id })),
      favourites: [{ recipeId: 'favourite', createdAt: NOW }],
      readings: [buildGlucoseReading({ meal: { recipeId: 'linked', title: 'Soup', carbsG: 30 } })],
      planEntries: [buildPlanEntry({ recipeId: 'planned' })],
    })

    const { recipes } = await createBackup(database, new Date(NOW))

    expect(recipes.map((recipe) => recipe.id).sort()).toEqual(['favourite', 'linked', 'planned'])
  })
})

describe('shareBackup', () => {
  it('saves no backup time when sharing fails', async () => {
    const database = await createDatabaseWith()
    const { files } = createFakeAdapters()
    jest.mocked(files.shareTextFile).mockRejectedValue(new Error('Disk full'))

    await expect(shareBackup(database, files, new Date(NOW))).rejects.toThrow('Disk full')
    expect(await findLastBackupTime(database)).toBeNull()
  })
})

describe('restoreBackup', () => {
  it('gives a restored profile the userId of the current account', async () => {
    const database = await createTestDatabase()

    await restoreBackup(database, buildBackup({ profile: buildProfile({ userId: 'old' }) }), 'new')

    expect(await findProfile(database)).toMatchObject({ userId: 'new' })
  })

  it('keeps the stored profile', async () => {
    const database = await createDatabaseWith({ profile: buildProfile({ glucoseUnit: 'mmol' }) })

    await restoreRecords(database, { profile: buildProfile({ id: 'other', glucoseUnit: 'mgdl' }) })

    expect(await findProfile(database)).toMatchObject({ glucoseUnit: 'mmol' })
  })

  it('keeps a reading that was edited after the backup', async () => {
    const reading = buildGlucoseReading({ valueMgdl: 126 })
    const database = await createDatabaseWith({ readings: [{ ...reading, valueMgdl: 162 }] })

    await restoreRecords(database, { readings: [reading] })

    expect((await readUserRecords(database)).readings).toMatchObject([{ valueMgdl: 162 }])
  })

  it('keeps the entry of an occupied slot', async () => {
    const database = await createDatabaseWith({
      planEntries: [buildPlanEntry({ freeText: 'Fish' })],
    })

    await restoreRecords(database, { planEntries: [buildPlanEntry({ freeText: 'Stew' })] })

    expect((await readUserRecords(database)).planEntries).toMatchObject([{ freeText: 'Fish' }])
  })

  it('does not bring back a deleted meter reading', async () => {
    const imported = buildImportedRecords(1)
    const database = await createDatabaseWith({ ...imported, readings: [] })

    await restoreRecords(database, imported)

    expect((await readUserRecords(database)).readings).toEqual([])
  })

  it('keeps the lastSequence of a meter that gains no record', async () => {
    const database = await createDatabaseWith(buildImportedRecords(5))

    await restoreRecords(database, buildImportedRecords(2))

    expect((await readUserRecords(database)).meters).toMatchObject([{ lastSequence: 4 }])
  })

  it('does not double a plan item that was rebuilt after the backup', async () => {
    const buildFlourItem = () =>
      buildShoppingItem({ source: 'plan', origin: { ...CURRENT_WEEK, mergeKey: 'flour\tg' } })
    const database = await createDatabaseWith({ shoppingItems: [buildFlourItem()] })

    await restoreRecords(database, { shoppingItems: [buildFlourItem()] })

    expect((await readUserRecords(database)).shoppingItems).toHaveLength(1)
  })

  it('does not publish a restored recipe', async () => {
    const database = await createDatabaseWith({ recipes: [buildRecipe()] })

    expect(await listPublishedItems(database, 'recipe')).toEqual([])
  })

  it('changes nothing when the last insert fails', async () => {
    const database = await createDatabaseWith()
    await database.execute(
      "CREATE TRIGGER failInsert BEFORE INSERT ON pendingScans BEGIN SELECT RAISE(FAIL, 'Disk full'); END",
    )
    const pendingScans = [{ barcode: '12345670', scannedAt: NOW }]

    await expect(
      restoreRecords(database, { ...buildImportedRecords(3), pendingScans }),
    ).rejects.toThrow('Disk full')
    expect(await exportAndRead(database)).toEqual(buildBackup())
  })
})

describe('deleteLocalData', () => {
  it('empties every table of an account that has not synced', async () => {
    const [records] = fc.sample(backupArbitrary, PROPERTY_OPTIONS)
    const database = await createDatabaseWith(records)
    await saveLastBackupTime(database, NOW)

    await deleteLocalData(database, createFakeAdapters().files)

    const tables = await database.query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )
    const rows = await Promise.all(
      tables.map(({ name }) => database.query(`SELECT * FROM ${name}`)),
    )
    expect(rows.flat()).toEqual([])
  })

  it('keeps the downloaded catalogue', async () => {
    const database = await createDatabaseWith()
    await saveSyncedItems(database, 'recipe', [buildRecipe({ id: 'soup' })], 1)

    await deleteLocalData(database, createFakeAdapters().files)

    expect(await listRecipesByIds(database, ['soup'])).toHaveLength(1)
  })

  it('deletes the exported files', async () => {
    const { files } = createFakeAdapters()

    await deleteLocalData(await createDatabaseWith(), files)

    expect(files.deleteExportedFiles).toHaveBeenCalled()
  })
})
