import { migrateDatabase } from '../database/migrate.js'
import { readDatabaseUrl } from '../settings.js'
import { runDatabaseCommand } from './runCommand.js'

await runDatabaseCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl(process.env))
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date')
})
