import { createApp } from './app.js'
import { runCommand } from './cli/runCommand.js'
import { createDependencies } from './dependencies.js'
import { createLogger } from './logger.js'
import { runServer } from './server.js'
import { readSettings } from './settings.js'

await runCommand(async () => {
  const dependencies = createDependencies(readSettings(process.env), createLogger())
  await runServer(createApp(dependencies), dependencies)
})
// A socket to an unresponsive PostgreSQL or SMTP server would keep the process alive.
process.exit(0)
