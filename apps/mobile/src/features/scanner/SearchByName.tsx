import { router } from 'expo-router'
import { Button } from '@/components/Button'

/** Going back from the search returns to the scanner. */
export function SearchByName() {
  return (
    <Button
      kind="onColour"
      icon="search"
      label="Search by name"
      onPress={() => router.push('/find')}
    />
  )
}
