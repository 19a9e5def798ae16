import { Module, type DynamicModule } from '@nestjs/common'
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core'
import { ActivitiesModule } from './activities/activities.module'
import { AuthModule } from './auth/auth.module'
import { BookingLinkModule } from './booking-link/booking-link.module'
import { BookingsModule } from './bookings/bookings.module'
import { BusinessesModule } from './businesses/businesses.module'
import { CheckInsModule } from './check-ins/check-ins.module'
import { CoverModule } from './cover/cover.module'
import { CustomerFilesModule } from './customer-files/customer-files.module'
import { CustomersModule } from './customers/customers.module'
import { FormsModule } from './forms/forms.module'
import { IssuesModule } from './issues/issues.module'
import { LiveModule } from './live/live.module'
import { LocationsModule } from './locations/locations.module'
import { MailModule } from './mail/mail.module'
import { NotificationsModule } from './notifications/notifications.module'
import { PagesModule } from './pages/pages.module'
import { PasskeysModule } from './passkeys/passkeys.module'
import { PaymentsModule } from './payments/payments.module'
import { PicturesModule } from './pictures/pictures.module'
import { ProductsModule } from './products/products.module'
import { ScheduleModule } from './schedule/schedule.module'
import { SessionsModule } from './sessions/sessions.module'
import { StaffModule } from './staff/staff.module'
import { SystemModule } from './system/system.module'
import { TodayModule } from './today/today.module'
import { UnavailabilityModule } from './unavailability/unavailability.module'
import { WaitingListModule } from './waiting-list/waiting-list.module'
import { CoreModule, type Surroundings } from './core/core.module'
import { AccessGuard } from './http/access.guard'
import { CallInterceptor } from './http/call.interceptor'
import { ErrorFilter } from './http/error.filter'

@Module({
  imports: [
    ActivitiesModule,
    AuthModule,
    BookingLinkModule,
    BookingsModule,
    BusinessesModule,
    CheckInsModule,
    CoverModule,
    CustomerFilesModule,
    CustomersModule,
    FormsModule,
    IssuesModule,
    LiveModule,
    LocationsModule,
    MailModule,
    NotificationsModule,
    PagesModule,
    PasskeysModule,
    PaymentsModule,
    PicturesModule,
    ProductsModule,
    ScheduleModule,
    SessionsModule,
    StaffModule,
    SystemModule,
    TodayModule,
    UnavailabilityModule,
    WaitingListModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: CallInterceptor },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static using(surroundings: Surroundings): DynamicModule {
    return { module: AppModule, imports: [CoreModule.using(surroundings)] }
  }
}
