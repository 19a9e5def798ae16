export { UnsignedFormsScreen as default } from '@/features/forms/UnsignedFormsScreen'
