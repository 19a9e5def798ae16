import { buildPhoneBundles, buildWeb } from './build-app'
import { buildServer, buildStandIn } from './build-server'

const targets: Record<string, () => unknown> = {
  server: buildServer,
  web: buildWeb,
  phone: buildPhoneBundles,
  'stand-in': buildStandIn,
}

const asked = process.argv.slice(2)
for (const name of asked.length > 0 ? asked : ['server', 'web']) {
  const build = targets[name]
  if (!build) throw new Error(`Build one of: ${Object.keys(targets).join(', ')}`)
  console.log(`Building ${name}…`)
  await build()
}
