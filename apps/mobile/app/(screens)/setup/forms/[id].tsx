export { EditFormScreen as default } from '@/features/forms/FormEditor'
