import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Notice } from './Notice'

/** Why a write failed. A sheet needs it, because the snackbar is hidden behind the sheet. */
export function Failure({ error }: { error: Error | null | undefined }) {
  // A browser reads an alert out by itself. A phone has to be told to.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error.message)
  }, [error])
  return error ? <Notice tone="bad" message={error.message} /> : null
}
