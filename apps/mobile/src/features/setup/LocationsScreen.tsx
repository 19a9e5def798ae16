import { routes, type Location } from '@business-day/shared'
import { useState } from 'react'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Loaded } from '@/components/States'
import { ArchivableList } from './ArchivableList'
import { LocationSheet } from './LocationSheet'

export function LocationsScreen() {
  const locations = useRead(routes.listLocations, {})
  const [editing, setEditing] = useState<{ location?: Location }>()
  const row = (location: Location) => (
    <ListRow
      key={location.id}
      icon="location-outline"
      title={location.name}
      onPress={() => setEditing({ location })}
    />
  )
  return (
    <Screen
      title="Locations"
      subtitle="Where sessions run"
      onRefresh={locations.refetch}
      footer={<Button grow icon="add" label="Add location" onPress={() => setEditing({})} />}
    >
      <Loaded read={locations}>{({ items }) => <ArchivableList items={items} row={row} />}</Loaded>
      {editing && <LocationSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  )
}
