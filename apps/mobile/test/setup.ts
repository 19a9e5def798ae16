import './phone-form-data'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Alert } from 'react-native'
import { http } from '@/api/client'
import { tokenStore } from '@/platform/tokenStore'
import { standIn } from './stand-in'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})
// FlashList draws only what it can measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(64),
  }
})

beforeEach(async () => {
  await AsyncStorage.clear()
  await tokenStore.clear()
  jest.useFakeTimers({ now: standIn.reset() })
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation(() => {})
    .mockClear()
  http.defaults.adapter = standIn.adapter
})
