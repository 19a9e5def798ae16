import { routes, selfServiceLimits } from '@business-day/shared'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card, ListCard } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { Toggle } from '@/components/Toggle'
import { sharePng } from '@/platform/share'
import { LinkActions } from './LinkActions'
import { QrPicture } from './QrPicture'

export function BookingLinkScreen() {
  const link = useRead(routes.publicBookingLink, {})
  const change = useWrite(routes.switchBookingLink)
  return (
    <Screen title="Booking link" onRefresh={link.refetch}>
      <Loaded read={link}>
        {({ enabled, url, qrDataUrl }) => (
          <>
            <ListCard>
              <Toggle
                label="Take bookings online"
                hint="Anyone with the link can see your timetable."
                value={enabled}
                disabled={change.isPending}
                onChange={(on) =>
                  change.mutate({ body: { enabled: on } }, { onError: showFailure })
                }
              />
            </ListCard>
            {enabled && (
              <Card>
                <QrPicture dataUrl={qrDataUrl} label="QR code of the booking link" />
                <LinkActions url={url} />
                <Button
                  kind="outline"
                  icon="qr-code-outline"
                  label="Save or share the QR code"
                  onPress={() => sharePng(qrDataUrl, 'booking-link.png').catch(showFailure)}
                />
              </Card>
            )}
            <Text color="quiet">
              Customers pick a session, confirm their e-mail with a code, and use a credit or pay
              later. One address can hold {selfServiceLimits.unpaidBookings} unpaid bookings.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  )
}
