// Runs the demo API and Expo's dev server where a phone on the same network can reach them.
import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { appDir, expoCli, expoEnv } from './build-app'
import { buildServer, root } from './build-server'

const address = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address
const url = process.env.PUBLIC_URL ?? (address && `http://${address}:${process.env.PORT ?? 3001}`)
if (!url)
  throw new Error('This computer is on no network. Join the phone’s Wi-Fi, or set PUBLIC_URL.')

await buildServer()
const children = [
  spawn(process.execPath, [join(root, 'dist/server/cli.js'), 'serve', '--demo'], {
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
    cwd: appDir,
    env: { ...expoEnv, EXPO_PUBLIC_API_URL: url },
    stdio: 'inherit',
  }),
]
const stopBoth = () => children.forEach((child) => child.kill())
for (const child of children) child.once('exit', stopBoth)
process.once('SIGTERM', stopBoth)
