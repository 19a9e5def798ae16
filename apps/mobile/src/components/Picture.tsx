import { Image, type ImageProps } from 'react-native'
import { radius, useColors } from '@/theme'

interface Props extends Pick<ImageProps, 'resizeMode'> {
  uri: string
  /** Leave it out where the words beside the picture say the same. */
  label?: string
  /** The side of a square. Without it, the picture is as wide as its place. */
  size?: number
}

export function Picture({ uri, label, size, ...rest }: Props) {
  const backgroundColor = useColors().quietFill
  return (
    <Image
      {...rest}
      source={{ uri }}
      {...(label
        ? { role: 'img', accessible: true, 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{
        width: size ?? '100%',
        aspectRatio: size ? 1 : 4 / 3,
        borderRadius: radius.field,
        backgroundColor,
      }}
    />
  )
}
