// The backup file's format, which docs/privacy.md describes.
import { recipeSchema } from '@steadyfork/api-client'
import {
  favouriteSchema,
  meterRecordSchema,
  meterSchema,
  pendingScanSchema,
  planEntrySchema,
  profileSchema,
  readingSchema,
  scannedProductSchema,
  shoppingItemSchema,
  type Recipe,
  type UserRecords,
} from '@steadyfork/core'
import { z } from 'zod'
import type { PickedFile } from '../native/files'

const FORMAT_NAME = 'steadyfork-backup'
/** Increase it when a record's schema changes, and keep reading the earlier versions. */
const FORMAT_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 50
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000
const VALIDATION_BATCH_SIZE = 500

export interface Backup extends UserRecords {
  createdAt: string
  recipes: Recipe[]
}

type BackupErrorCode = 'unreadable' | 'not_backup' | 'damaged' | 'too_new' | 'too_large'

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Invalid backup file: ${code}`, options)
    this.name = 'BackupError'
  }
}

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) })
const versionSchema = z.object({ version: z.int().positive() })
const unvalidatedListSchema = z.custom<unknown[]>(Array.isArray)

const contentSchema = z.object({
  createdAt: z.iso.datetime(),
  profile: profileSchema,
  readings: unvalidatedListSchema,
  meters: unvalidatedListSchema,
  meterRecords: unvalidatedListSchema,
  planEntries: unvalidatedListSchema,
  favourites: unvalidatedListSchema,
  shoppingItems: unvalidatedListSchema,
  scannedProducts: unvalidatedListSchema,
  pendingScans: unvalidatedListSchema,
  recipes: unvalidatedListSchema,
})

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value)
  if (!result.success) throw new BackupError('damaged', { cause: result.error })
  return result.data
}

/** Yields to the event loop between batches, so that a long diary does not block input. */
async function parseList<Item>(schema: z.ZodType<Item>, values: unknown[]): Promise<Item[]> {
  const items: Item[] = []
  for (const value of values) {
    items.push(parseValue(schema, value))
    if (items.length % VALIDATION_BATCH_SIZE === 0) {
      await new Promise((resolve) => setTimeout(resolve))
    }
  }
  return items
}

async function parseContent(value: unknown): Promise<Backup> {
  const content = parseValue(contentSchema, value)
  return {
    createdAt: content.createdAt,
    profile: content.profile,
    readings: await parseList(readingSchema, content.readings),
    meters: await parseList(meterSchema, content.meters),
    meterRecords: await parseList(meterRecordSchema, content.meterRecords),
    planEntries: await parseList(planEntrySchema, content.planEntries),
    favourites: await parseList(favouriteSchema, content.favourites),
    shoppingItems: await parseList(shoppingItemSchema, content.shoppingItems),
    scannedProducts: await parseList(scannedProductSchema, content.scannedProducts),
    pendingScans: await parseList(pendingScanSchema, content.pendingScans),
    recipes: await parseList(recipeSchema, content.recipes),
  }
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes the byte order mark that some editors add.
    return JSON.parse(text.trim())
  } catch (cause) {
    // `format` is the first field, so a truncated backup still holds it.
    throw new BackupError(text.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'not_backup', { cause })
  }
}

/** Rejects with a BackupError unless the whole file is valid. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('too_large')

  const text = await file.readText().catch((cause: unknown) => {
    throw new BackupError('unreadable', { cause })
  })
  const value = parseJson(text)
  if (!formatSchema.safeParse(value).success) throw new BackupError('not_backup')
  if (parseValue(versionSchema, value).version > FORMAT_VERSION) throw new BackupError('too_new')
  return parseContent(value)
}

/** Applies the schemas and the size limit of readBackupFile, so that its result is restorable. */
export async function serializeBackup(backup: Backup): Promise<string> {
  const content = await parseContent(backup)
  const text = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...content })
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) throw new BackupError('too_large')
  return text
}
