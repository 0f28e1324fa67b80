import { buildUserRecords } from '../../../../packages/core/test/support/backupBuilders'
import type { PickedFile } from '../../src/native/files'
import { serializeBackup, type Backup } from '../../src/services/backupFile'
import { NOW } from './builders'

export { buildImportedRecords } from '../../../../packages/core/test/support/backupBuilders'

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return { createdAt: NOW, ...buildUserRecords(), recipes: [], ...overrides }
}

export function buildPickedFile(text: string): PickedFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text }
}

export async function buildBackupFile(overrides: Partial<Backup> = {}): Promise<PickedFile> {
  return buildPickedFile(await serializeBackup(buildBackup(overrides)))
}
