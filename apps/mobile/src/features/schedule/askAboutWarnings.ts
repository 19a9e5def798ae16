import { scheduleWarnings } from '@business-day/shared'
import { RequestError } from '@/api/RequestError'
import { confirm } from '@/platform/dialogs'

const MOST_SHOWN = 5

/** Saves, asking first if the server sees a clash. Gives nothing if the user would rather not. */
export async function askAboutWarnings<Saved>(
  save: (warn: boolean) => Promise<Saved>,
): Promise<Saved | undefined> {
  try {
    return await save(true)
  } catch (error) {
    if (!(error instanceof RequestError) || error.code !== 'warnings') throw error
    const { warnings } = scheduleWarnings.parse(error.details)
    const rest = warnings.length > MOST_SHOWN ? [`And ${warnings.length - MOST_SHOWN} more.`] : []
    const sure = await confirm({
      title: 'Save anyway?',
      message: [...warnings.slice(0, MOST_SHOWN), ...rest].join('\n\n'),
      yes: 'Save anyway',
      no: 'Change it',
    })
    return sure ? save(false) : undefined
  }
}
