export { CoverScreen as default } from '@/features/cover/CoverScreen'
