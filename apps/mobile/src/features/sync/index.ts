export { confirmSignOut } from './confirmSignOut'
export { SyncBanner } from './SyncBanner'
export { buzz, useCheckInTap, useUndoTap } from './useCheckInTap'
