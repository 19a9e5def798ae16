export { BookingLinkScreen as default } from '@/features/booking-link/BookingLinkScreen'
