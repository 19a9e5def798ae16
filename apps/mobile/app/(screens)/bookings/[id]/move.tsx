export { MoveBookingScreen as default } from '@/features/bookings/MoveBookingScreen'
