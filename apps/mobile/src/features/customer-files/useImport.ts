import {
  limits,
  MINUTE,
  routes,
  type ImportOptions,
  type ImportPreview,
} from '@business-day/shared'
import { useState } from 'react'
import { useWrite } from '@/api/hooks'
import { pickCsv, type PickedFile } from '@/platform/csvFiles'

/** A large file on a slow connection takes far longer than an ordinary call. */
export const fileTransfer = { timeoutMs: 5 * MINUTE }

interface Draft {
  file: PickedFile
  options: ImportOptions
  preview: ImportPreview
}

const inputFor = (file: PickedFile, { headerRow, columns, dateOrder }: ImportOptions) => ({
  files: [file.upload],
  body: { headerRow: headerRow?.toString(), columns: columns?.join(), dateOrder },
})

/** A picked file and the choices made about it. The draft changes only once its preview is back. */
export function useImport() {
  const [draft, setDraft] = useState<Draft>()
  const [error, setError] = useState<Error>()
  const previewing = useWrite(routes.previewImport, fileTransfer)
  const starting = useWrite(routes.startImport, fileTransfer)

  function attempt(work: () => Promise<void>) {
    setError(undefined)
    work().catch(setError)
  }

  async function read(file: PickedFile, options: ImportOptions) {
    setDraft({ file, options, preview: await previewing.mutateAsync(inputFor(file, options)) })
  }

  async function pick() {
    const file = await pickCsv()
    if (!file) return
    setDraft(undefined)
    if ((file.size ?? 0) > limits.importBytes)
      throw new Error(
        `A file can be ${limits.importBytes / 2 ** 20} MB at most. Split it into smaller files.`,
      )
    await read(file, {})
  }

  async function start({ file, options }: Draft) {
    await starting.mutateAsync(inputFor(file, options))
    setDraft(undefined)
  }

  return {
    draft,
    error,
    reading: previewing.isPending,
    starting: starting.isPending,
    pick: () => attempt(pick),
    choose: (change: ImportOptions) =>
      draft && attempt(() => read(draft.file, { ...draft.options, ...change })),
    start: () => draft && attempt(() => start(draft)),
  }
}
