import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { openBusiness, useAccount } from '@/api/account'

/** Opens a business and goes to its Today, once the navigator allows that screen. */
export function useEnterBusiness() {
  const [wanted, setWanted] = useState<string>()
  const isOpen = useAccount(({ businessId }) => businessId !== undefined && businessId === wanted)
  useEffect(() => {
    if (isOpen) router.dismissTo('/')
  }, [isOpen])
  return {
    entering: wanted !== undefined,
    enter(businessId: string) {
      setWanted(businessId)
      return openBusiness(businessId)
    },
  }
}
