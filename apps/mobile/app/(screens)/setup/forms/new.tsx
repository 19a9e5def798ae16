export { NewFormScreen as default } from '@/features/forms/FormEditor'
