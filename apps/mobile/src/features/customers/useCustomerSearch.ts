import { routes } from '@business-day/shared'
import { useState } from 'react'
import { usePagedRead } from '@/api/hooks'
import { useSettled } from './useSettled'

export function useCustomerSearch() {
  const [typed, setTyped] = useState('')
  const q = useSettled(typed.trim())
  const results = usePagedRead(routes.searchCustomers, { query: { q } })
  return {
    input: { label: 'Search by name, e-mail or phone', value: typed, onChangeText: setTyped },
    results,
    emptyTitle: q ? `Nobody matches “${q}”` : 'No customers yet — add one',
  }
}

/** Starts a new customer from a search that found nobody, with the text in the field it suits. */
export function detailsFromSearch(typed = '') {
  const text = typed.trim()
  const field = text.includes('@') ? 'email' : /^[\d\s+().-]+$/.test(text) ? 'phone' : 'name'
  return { name: '', email: '', phone: '', notes: '', [field]: text }
}
