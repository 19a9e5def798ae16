export { CouldntSyncScreen as default } from '@/features/sync/CouldntSyncScreen'
