// Nothing on the web needs the gesture library, and it would double the first download.
export { Fragment as GestureRoot } from 'react'
