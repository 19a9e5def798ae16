/** A phone gets new versions from its store. */
export const watchForUpdates: () => void = () => {}
