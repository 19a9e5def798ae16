import { activityRoutes } from './activities'
import { authRoutes } from './auth'
import { bookingLinkRoutes } from './booking-link'
import { bookingRoutes } from './bookings'
import { businessRoutes } from './businesses'
import { checkInRoutes } from './check-ins'
import { coverRoutes } from './cover'
import { customerFileRoutes } from './customer-files'
import { customerRoutes } from './customers'
import { formRoutes } from './forms'
import { issueRoutes } from './issues'
import { liveRoutes } from './live'
import { locationRoutes } from './locations'
import { notificationRoutes } from './notifications'
import { passkeyRoutes } from './passkeys'
import { paymentRoutes } from './payments'
import { pictureRoutes } from './pictures'
import { productRoutes } from './products'
import { scheduleRoutes } from './schedule'
import { sessionRoutes } from './sessions'
import { staffRoutes } from './staff'
import { systemRoutes } from './system'
import { todayRoutes } from './today'
import { unavailabilityRoutes } from './unavailability'
import { waitingListRoutes } from './waiting-list'

export * as fields from './fields'
export { errorBody, type ErrorBody } from './fields'
export * from './route'
export * from './activities'
export * from './auth'
export * from './booking-link'
export * from './bookings'
export * from './businesses'
export * from './check-ins'
export * from './cover'
export * from './customer-files'
export * from './customers'
export * from './forms'
export * from './issues'
export * from './live'
export * from './locations'
export * from './notifications'
export * from './passkeys'
export * from './payments'
export * from './pictures'
export * from './products'
export * from './schedule'
export * from './sessions'
export * from './staff'
export * from './system'
export * from './today'
export * from './unavailability'
export * from './waiting-list'

export const routes = {
  ...activityRoutes,
  ...authRoutes,
  ...bookingLinkRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...checkInRoutes,
  ...coverRoutes,
  ...customerFileRoutes,
  ...customerRoutes,
  ...formRoutes,
  ...issueRoutes,
  ...liveRoutes,
  ...locationRoutes,
  ...notificationRoutes,
  ...passkeyRoutes,
  ...paymentRoutes,
  ...pictureRoutes,
  ...productRoutes,
  ...scheduleRoutes,
  ...sessionRoutes,
  ...staffRoutes,
  ...systemRoutes,
  ...todayRoutes,
  ...unavailabilityRoutes,
  ...waitingListRoutes,
}
