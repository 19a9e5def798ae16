import { Image, StyleSheet } from 'react-native'
import { radius } from '@/theme'

export function QrPicture({ dataUrl, label }: { dataUrl: string; label: string }) {
  return <Image accessible aria-label={label} source={{ uri: dataUrl }} style={styles.code} />
}

const styles = StyleSheet.create({
  code: { width: 220, height: 220, alignSelf: 'center', borderRadius: radius.field },
})
