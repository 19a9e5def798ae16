import { routes, type Location } from '@business-day/shared'
import { useState } from 'react'
import { useRead } from '@/api/hooks'
import { ListRow } from '@/components/ListRow'
import { LocationSheet } from './LocationSheet'
import { SetupList } from './SetupList'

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
    <>
      <SetupList
        title="Locations"
        subtitle="Where sessions run"
        read={locations}
        row={row}
        empty={{
          icon: 'location-outline',
          title: 'No locations yet',
          hint: 'Add a room or a site.',
        }}
        addLabel="Add location"
        onAdd={() => setEditing({})}
      />
      {editing && <LocationSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  )
}
