// Exports the iOS and Android Hermes bundles, and checks their size and their sources.
import { execSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const MAX_BUNDLE_BYTES = 6_500_000
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|apps\/mobile\/test|node_modules\/react-native-web)\//

execSync('npm run build --workspace apps/mobile -- --source-maps', {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.steadyfork.example', ...process.env },
})

for (const platform of ['ios', 'android']) {
  const directory = join('apps/mobile/dist/_expo/static/js', platform)
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle`)

  const bundlePath = join(directory, fileName)
  const sizeBytes = statSync(bundlePath).size
  if (sizeBytes > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} has ${sizeBytes} bytes, above the limit of ${MAX_BUNDLE_BYTES}`)

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const forbiddenSource = sources.find((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  if (forbiddenSource) throw new Error(`${bundlePath} contains ${forbiddenSource}`)

  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB from ${sources.length} modules`)
}
