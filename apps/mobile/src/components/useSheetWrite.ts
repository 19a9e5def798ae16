import { useEffect, useRef, useState } from 'react'
import { showFailure } from './Snackbar'

/**
 * Sees a write through from inside a sheet, which can be closed before a slow reply comes. The
 * result is then still reported, and `onDone` is not called on whatever has been opened since.
 */
export function useSheetWrite(onDone: () => void) {
  const [error, setError] = useState<Error>()
  const open = useRef(true)
  useEffect(() => {
    open.current = true
    return () => void (open.current = false)
  }, [])

  function finish<Written>(write: Promise<Written>, report: (written: Written) => unknown) {
    setError(undefined)
    write.then(
      (written) => {
        if (open.current) onDone()
        report(written)
      },
      (failure: Error) => (open.current ? setError(failure) : showFailure(failure)),
    )
  }

  return { finish, error }
}
