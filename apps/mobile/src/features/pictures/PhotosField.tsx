import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { Button, IconButton } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { useField } from '@/components/form/fields'
import { Labelled } from '@/components/Input'
import { Picture } from '@/components/Picture'
import { Stack } from '@/components/Stack'
import { Loading } from '@/components/States'
import { CameraDenied, choosePhotos, takePhoto, type Photo } from '@/platform/photos'
import { onItsWay, type FormPhoto } from './formPhotos'

interface Props {
  name: string
  label: string
  hint?: string
  most?: number
}

export function PhotosField({ name, most = 1, ...labels }: Props) {
  const { value = [], onChange, error } = useField<FormPhoto[]>(name)
  const [failure, setFailure] = useState<Error>()
  const photos = value.filter(({ uri }) => uri)
  const busy = photos.length < value.length
  const room = most - photos.length

  async function add(pick: () => Promise<Photo[]>) {
    setFailure(undefined)
    onChange([...photos, onItsWay])
    const files = (await pick().catch(setFailure)) ?? []
    onChange([...photos, ...files.map((file) => ({ uri: file.uri, file }))])
  }

  return (
    <Labelled {...labels} error={error}>
      <Stack row wrap>
        {photos.map((photo, at) => {
          const label = most === 1 ? labels.label.toLowerCase() : `photo ${at + 1}`
          return (
            <Stack key={photo.uri} row gap="none">
              <Picture uri={photo.uri} label={`Chosen ${label}`} size={88} resizeMode="contain" />
              <IconButton
                label={`Remove ${label}`}
                icon="trash-outline"
                disabled={busy}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            </Stack>
          )
        })}
        {busy && <Loading />}
      </Stack>
      {room > 0 && (
        <Stack row wrap gap="sm">
          <Button
            grow
            kind="outline"
            icon="camera-outline"
            label="Camera"
            disabled={busy}
            onPress={() => add(takePhoto)}
          />
          <Button
            grow
            kind="outline"
            icon="images-outline"
            label="Library"
            disabled={busy}
            onPress={() => add(() => choosePhotos(room))}
          />
        </Stack>
      )}
      <Failure error={failure} />
      {failure instanceof CameraDenied && (
        <Button kind="plain" label="Open Settings" onPress={() => void openSettings()} />
      )}
    </Labelled>
  )
}
