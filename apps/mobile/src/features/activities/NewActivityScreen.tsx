import { ActivityForm } from './ActivityForm'

export function NewActivityScreen() {
  return <ActivityForm />
}
