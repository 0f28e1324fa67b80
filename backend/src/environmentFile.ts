import { config } from 'dotenv'

/** Adds the variables of backend/.env that the environment does not already set. */
export function loadEnvironmentFile(): void {
  config({ path: new URL('../.env', import.meta.url), quiet: true })
}
