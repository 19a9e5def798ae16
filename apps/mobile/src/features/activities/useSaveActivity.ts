import { activityInput, routes, type Activity } from '@business-day/shared'
import { z } from 'zod'
import { useWrite } from '@/api/hooks'
import { filesOf, formPhotos, photoCall } from '@/features/pictures/formPhotos'

export const activityForm = activityInput.extend({ picture: formPhotos, active: z.boolean() })

export function useSaveActivity(existing?: Activity) {
  const create = useWrite(routes.createActivity)
  const update = useWrite(routes.updateActivity)
  const setPicture = useWrite(routes.setActivityPicture, photoCall)
  const removePicture = useWrite(routes.removeActivityPicture)

  return async ({ picture, ...body }: z.output<typeof activityForm>) => {
    // If only the picture failed, Retry must not make a second activity.
    const known = existing ?? create.data
    const { id, pictureUrl } = await (known
      ? update.mutateAsync({ params: { id: known.id }, body })
      : create.mutateAsync({ body }))
    const files = filesOf(picture)
    if (files.length > 0) await setPicture.mutateAsync({ params: { id }, files })
    else if (pictureUrl && picture.length === 0) await removePicture.mutateAsync({ params: { id } })
  }
}
