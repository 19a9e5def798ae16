import { can } from '@business-day/shared'
import { Tabs } from 'expo-router/js-tabs'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { openMembership, useAccount } from '@/api/account'
import { Icon, type IconName } from '@/components/Icon'
import { typography, useColors } from '@/theme'

const BAR_HEIGHT = 58

const tab = (title: string, active: IconName, resting: IconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={focused ? active : resting} size={23} color={focused ? 'accent' : 'quiet'} />
  ),
})

export function TabsNavigator() {
  const role = useAccount((account) => openMembership(account)?.role)
  const colors = useColors()
  const insets = useSafeAreaInsets()
  if (!role) return null
  return (
    <Tabs
      // The tab bar already clears the home bar.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.quiet,
        // Four larger labels don't fit across a phone. iOS makes the same choice for its own tabs.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.label, fontSize: 12 },
        tabBarStyle: {
          height: BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.line,
        },
      }}
    >
      <Tabs.Screen name="index" options={tab('Today', 'sunny', 'sunny-outline')} />
      <Tabs.Screen name="week" options={tab('Week', 'calendar', 'calendar-outline')} />
      <Tabs.Protected guard={can(role, 'customers')}>
        <Tabs.Screen name="customers" options={tab('Customers', 'people', 'people-outline')} />
      </Tabs.Protected>
      <Tabs.Screen
        name="more"
        options={tab('More', 'ellipsis-horizontal', 'ellipsis-horizontal')}
      />
    </Tabs>
  )
}
