import { Notice } from './Notice'

/** Why a write failed. A sheet needs it, because the snackbar is hidden behind the sheet. */
export const Failure = ({ error }: { error: Error | null | undefined }) =>
  error ? <Notice tone="bad" message={error.message} /> : null
