export { BrandingScreen as default } from '@/features/setup/BrandingScreen'
