import { setStringAsync } from 'expo-clipboard'
import { openURL } from 'expo-linking'
import { useState } from 'react'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { canShareLinks, shareLink } from '@/platform/share'

/** A link with Copy, Share and Open. It reports in place, since a sheet would hide a snackbar. */
export function LinkActions({ url }: { url: string }) {
  const [result, setResult] = useState<'copied' | 'failed'>()
  const fail = () => setResult('failed')
  const copy = () => setStringAsync(url).then((done) => setResult(done ? 'copied' : 'failed'), fail)
  return (
    <Stack gap="sm">
      <Text variant="small" color="quiet" selectable>
        {url}
      </Text>
      <Stack row wrap gap="sm">
        <Button
          grow
          kind="outline"
          icon={result === 'copied' ? 'checkmark' : 'copy-outline'}
          label={result === 'copied' ? 'Copied' : 'Copy'}
          aria-label={result === 'copied' ? 'Copied' : 'Copy link'}
          onPress={copy}
        />
        {canShareLinks && (
          <Button
            grow
            kind="outline"
            icon="share-outline"
            label="Share"
            onPress={() => shareLink(url).catch(fail)}
          />
        )}
        <Button
          grow
          kind="outline"
          icon="open-outline"
          label="Open"
          onPress={() => openURL(url).catch(fail)}
        />
      </Stack>
      {result === 'failed' && (
        <Notice tone="bad" message="That didn’t work here. Select the link and copy it instead." />
      )}
    </Stack>
  )
}
