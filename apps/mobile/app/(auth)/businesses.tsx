export { BusinessPickerScreen as default } from '@/features/account/BusinessPickerScreen'
