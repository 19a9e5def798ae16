import { routes } from '@business-day/shared'
import { useRead } from '@/api/hooks'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { LinkActions } from './LinkActions'
import { QrPicture } from './QrPicture'

/** A booking's code for the door, and the customer's private link to it. */
export function BookingCode({ bookingId }: { bookingId: string }) {
  const link = useRead(routes.bookingLink, { params: { id: bookingId } })
  return (
    <Loaded read={link}>
      {({ url, qrDataUrl }) => (
        <Stack>
          <QrPicture dataUrl={qrDataUrl} label="Booking code" />
          <LinkActions url={url} />
        </Stack>
      )}
    </Loaded>
  )
}
