// Starts the dev server on this computer's network address, and Metro for a development build.
import { networkInterfaces } from 'node:os'
import { concurrently } from 'concurrently'

const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
if (!address)
  throw new Error('No IPv4 network address: connect this computer to the same network as the phone')

const { result } = concurrently(
  [
    { name: 'server', command: `npm run dev --prefix backend -- --host ${address}` },
    {
      name: 'metro',
      command: 'npm start --workspace apps/mobile',
      env: { EXPO_PUBLIC_API_URL: `http://${address}:4000` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
)
result.catch(() => process.exit(1))
