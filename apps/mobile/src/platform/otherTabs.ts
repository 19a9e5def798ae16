/** Reports each storage key that another copy of the app writes. A phone runs only one copy. */
export const watchOtherTabs: (changed: (key: string) => void) => () => void = () => () => {}
