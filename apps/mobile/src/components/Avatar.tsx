import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { Text } from './Text'

function initialsOf(name: string): string {
  const firsts = name.split(/\s+/).map((word) => [...word][0])
  return [firsts[0], firsts.slice(1).at(-1)].join('').toUpperCase()
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
        {initialsOf(name)}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    width: 38,
    height: 38,
    borderRadius: radius.pill,
    backgroundColor: colors.brandFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
