import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { onTestFinished, vi } from 'vitest'
import { TEST_ENVIRONMENT } from './testServer.js'

const OUTPUT_TIMEOUT_MS = 50_000

/** Runs a TypeScript entry point in a child process, which is killed when the test ends. */
export function spawnEntryPoint(commandArguments: string[], environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...TEST_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', ...environment },
  })
  onTestFinished(() => void child.kill('SIGKILL'))

  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  child.stderr.on('data', (chunk) => (output += chunk))
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }))

  function waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    const matchOutput = () => {
      const match = output.match(pattern)
      if (!match) throw new Error(`Expected ${pattern} in the output, received: ${output}`)
      return match
    }
    return vi.waitFor(matchOutput, OUTPUT_TIMEOUT_MS)
  }

  return { child, waitForOutput, waitForExit: () => result }
}
