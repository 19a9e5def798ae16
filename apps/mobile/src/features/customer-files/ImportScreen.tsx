import { limits, plural, routes, type ImportPreview } from '@business-day/shared'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { api } from '@/api/client'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { saveCsv } from '@/platform/csvFiles'
import { ColumnChoices, DateOrderChoice } from './ImportChoices'
import { ImportFindings } from './ImportFindings'
import { ImportProgress } from './ImportProgress'
import { fileTransfer, useImport } from './useImport'

const PROGRESS_MS = 500

function ExportCard() {
  const exporting = useMutation({
    mutationFn: async () =>
      saveCsv(await api.call(routes.exportCustomers, {}, fileTransfer), 'customers.csv'),
  })
  return (
    <Card>
      <Text variant="heading">Export</Text>
      <Text color="quiet">
        Every customer with their contacts, notes, credits and passes, as a CSV file.
      </Text>
      <Failure error={exporting.error} />
      <Button
        kind="outline"
        icon="download-outline"
        label="Export customers"
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </Card>
  )
}

function useLatestImport() {
  const queries = useQueryClient()
  const latest = useRead(
    routes.latestImport,
    {},
    { refetchInterval: (data) => data?.run?.status === 'running' && PROGRESS_MS },
  )
  const run = latest.data?.run
  const endedId = run?.status !== 'running' && run?.id
  // The customer list was last read when the import began.
  useEffect(() => {
    if (endedId) void queries.invalidateQueries()
  }, [endedId, queries])
  return latest
}

const tilesOf = ({ toAdd, known, errorCount }: ImportPreview) =>
  Object.entries({ New: toAdd, Known: known, Errors: errorCount }).map(([label, count]) => ({
    label,
    value: count.toLocaleString('en'),
  }))

export function ImportScreen() {
  const { draft, error, reading, starting, pick, choose, start } = useImport()
  const latest = useLatestImport()

  if (!draft)
    return (
      <Screen title="Import & export">
        <Loaded read={latest}>
          {({ run }) => (
            <>
              {run && <ImportProgress run={run} />}
              <Card>
                <Text variant="heading">Import</Text>
                <Text color="quiet">
                  Bring your customers from a spreadsheet or another system, with their credits and
                  expiry dates. You see how the file reads before anything is saved, and no mail is
                  sent.
                </Text>
                <Text variant="small" color="quiet">
                  A CSV file of up to {limits.importBytes / 2 ** 20} MB and{' '}
                  {plural(limits.importRows, 'row')}.
                </Text>
                <Failure error={error} />
                <Button
                  icon="folder-open-outline"
                  label="Choose a file"
                  busy={reading}
                  disabled={run?.status === 'running'}
                  onPress={pick}
                />
              </Card>
              <ExportCard />
            </>
          )}
        </Loaded>
      </Screen>
    )

  const { preview } = draft
  const people = preview.toAdd + preview.known
  const busy = reading || starting
  return (
    <Screen
      title="Check the import"
      subtitle={draft.file.name}
      tiles={preview.question ? undefined : tilesOf(preview)}
      footer={
        <Stack grow gap="sm">
          <Failure error={error} />
          <Button
            label={preview.toAdd ? `Import ${plural(preview.toAdd, 'customer')}` : 'Import'}
            busy={busy}
            disabled={people === 0}
            onPress={start}
          />
          <Button kind="plain" label="Choose another file" disabled={busy} onPress={pick} />
        </Stack>
      }
    >
      {/* Each choice builds on the preview before it, so none is taken while one is on its way. */}
      <Stack style={{ pointerEvents: busy ? 'none' : 'auto' }}>
        {preview.question && <Notice tone="warning" message={preview.question.message} />}
        {people > 0 && preview.toAdd === 0 && (
          <Notice message="Everyone here is a customer already. Importing only adds packs and passes that they have never had." />
        )}
        <DateOrderChoice preview={preview} onChoose={choose} />
        <ImportFindings preview={preview} />
        <ColumnChoices preview={preview} onChoose={choose} />
      </Stack>
    </Screen>
  )
}
