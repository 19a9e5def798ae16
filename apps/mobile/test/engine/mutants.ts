import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import { expect, onTestFinished, vi } from 'vitest'
import { Ledger } from '../../../api/src/check-ins/ledger'

const engine = join(import.meta.dirname, '../../src/offline/engine')

/** The engine, compiled from its own source with one line changed. */
async function engineWith(file, line, replacement) {
  const source = await readFile(join(engine, file), 'utf8')
  expect(source, `the line to take out of ${file}`).toContain(line)
  const change = (bundler) =>
    bundler.onLoad({ filter: new RegExp(`engine.${file}$`) }, () => ({
      contents: source.replace(line, replacement),
      loader: 'ts',
    }))
  const { outputFiles } = await build({
    entryPoints: [join(engine, 'createEngine.ts')],
    bundle: true,
    write: false,
    globalName: 'changed',
    plugins: [{ name: 'change', setup: change }],
  })
  return new Function(`${outputFiles[0].text}; return changed.createEngine`)()
}

export const withoutSaveBeforeGreen = () =>
  engineWith(
    'queue.ts',
    'await write(entry)\n      show(',
    'write(entry).catch(() => {})\n      show(',
  )

export const withoutVersionCheck = () =>
  engineWith('savedReads.ts', 'return saved.data.version < newest', 'return false')

/** For the rest of the test, the server takes an entry that it has seen before for a new one. */
export function withoutReplayProtection() {
  const { enter } = Ledger.prototype
  const changed = vi.spyOn(Ledger.prototype, 'enter').mockImplementation(function (entry) {
    const id = this.events.has(entry.id) ? randomUUID() : entry.id
    return { ...enter.call(this, { ...entry, id }), id: entry.id }
  })
  onTestFinished(() => changed.mockRestore())
}
