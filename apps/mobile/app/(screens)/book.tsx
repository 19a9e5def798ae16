export { BookScreen as default } from '@/features/bookings/BookScreen'
