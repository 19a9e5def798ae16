import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { Button, IconButton } from '@/components/Button'
import { Divider } from '@/components/Card'
import { SearchInput } from '@/components/Input'
import { Screen, usePullToRefresh } from '@/components/Screen'
import { ShowMore } from '@/components/ShowMore'
import { Empty, Loaded } from '@/components/States'
import { CustomerRow } from './CustomerRow'
import { useCustomerSearch } from './useCustomerSearch'

export function CustomersScreen() {
  const { business, may } = useMembership()
  const { input, results, emptyTitle } = useCustomerSearch()
  const refreshControl = usePullToRefresh(results.refetch)
  const add = (typed?: string) => router.push({ pathname: '/customers/new', params: { typed } })
  return (
    <Screen
      title="Customers"
      subtitle={business.name}
      back={false}
      scroll={false}
      actions={
        <IconButton onBrand label="New customer" icon="person-add-outline" onPress={() => add()} />
      }
    >
      <SearchInput {...input} />
      <Loaded read={results}>
        {(customers) => (
          <FlashList
            data={customers}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <CustomerRow customer={item} onPress={({ id }) => router.push(`/customers/${id}`)} />
            )}
            onEndReached={() =>
              results.hasNextPage && !results.isFetching && results.fetchNextPage()
            }
            ListFooterComponent={<ShowMore read={results} />}
            ListEmptyComponent={
              <Empty icon="people-outline" title={emptyTitle}>
                <Button label="Add a customer" icon="add" onPress={() => add(input.value)} />
                {!input.value && may('manageCustomers') && (
                  <Button
                    kind="plain"
                    label="Import a list"
                    onPress={() => router.push('/setup/import')}
                  />
                )}
              </Empty>
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
