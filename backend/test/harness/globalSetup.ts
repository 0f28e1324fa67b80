import type { TestProject } from 'vitest/node'
import { dropDatabase, ensureDatabase } from '../../dev/databases.js'
import { migrateDatabase } from '../../src/database/migrate.js'

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string
  }
}

/** Migrates one template database, which each test clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `steadyfork_template_${process.pid}`
  await migrateDatabase(await ensureDatabase(templateName))
  project.provide('templateName', templateName)
  return () => dropDatabase(templateName)
}
