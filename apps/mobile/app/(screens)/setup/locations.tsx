export { LocationsScreen as default } from '@/features/setup/LocationsScreen'
