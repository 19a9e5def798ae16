import { Module } from '@nestjs/common'
import { BookingLinkController } from './booking-link.controller'
import { BookingLinkService } from './booking-link.service'

@Module({ controllers: [BookingLinkController], providers: [BookingLinkService] })
export class BookingLinkModule {}
