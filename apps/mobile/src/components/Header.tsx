import { LinearGradient } from 'expo-linear-gradient'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, radius, spacing, themedStyles, useColors } from '@/theme'
import { IconButton } from './Button'
import { Stack } from './Stack'
import { Text } from './Text'
import { useCramped } from './useCramped'

export interface HeaderProps {
  title: string
  subtitle?: ReactNode
  /** A tab or a first screen has nowhere to go back to. */
  back?: boolean
  actions?: ReactNode
  tiles?: { label: string; value: string | number }[]
}

/** A screen opened from a link has no history, so it goes back to the start. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'))

export function Header({ title, subtitle, back = true, actions, tiles }: HeaderProps) {
  const styles = useStyles()
  const cramped = useCramped()
  const { top } = useSafeAreaInsets()
  return (
    <LinearGradient
      colors={useColors().header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top + spacing.md }]}
    >
      <Stack gap="sm" style={styles.inner}>
        <Stack row gap="sm">
          {back && <IconButton onBrand label="Back" icon="arrow-back" onPress={goBack} />}
          <Stack grow gap="none">
            <Text
              role="heading"
              variant={cramped ? 'heading' : 'title'}
              color="onBrand"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text variant="small" color="gold" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Stack>
          {actions}
        </Stack>
        {tiles && (
          <View style={[styles.tiles, cramped && styles.inline]}>
            {tiles.map(({ label, value }) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${value}`}
                style={cramped ? styles.figure : styles.tile}
              >
                <Text
                  variant={cramped ? 'label' : 'title'}
                  color="onBrand"
                  figures
                  maxFontSizeMultiplier={1.3}
                >
                  {value}
                </Text>
                <Text variant="small" color="onBrand" maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
      </Stack>
    </LinearGradient>
  )
}

const useStyles = themedStyles((colors) => ({
  header: {
    paddingBottom: 14,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  inner: { ...column, paddingHorizontal: spacing.lg },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  // With large text, tiles would leave no room for the list under them.
  inline: { flexWrap: 'wrap', rowGap: 0, columnGap: spacing.md },
  figure: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.field,
    backgroundColor: colors.glass,
  },
}))
