import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/Button'
import { goBack } from '@/components/Header'
import { Snackbar } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { CameraView } from '@/platform/camera'
import { column, radius, spacing, themedStyles } from '@/theme'
import { NoCamera } from './NoCamera'
import { ScannerTitle } from './ScannerTitle'
import { ScanResult } from './ScanResult'
import { SearchByName } from './SearchByName'
import { useCameraAccess } from './useCameraAccess'
import { useScans } from './useScans'

export function ScannerScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>()
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const focused = useIsFocused()
  const { access, askAgain, reportBroken } = useCameraAccess()
  const { result, sighted, dismiss } = useScans(sessionId)
  const [torch, setTorch] = useState(false)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const filming = access === 'allowed'
  return (
    <View role="main" style={styles.page}>
      {/* Under another screen it would go on checking people in unseen. */}
      {filming && focused && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={sighted}
          onMountError={reportBroken}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.shade, { paddingTop: top }]}>
        <Stack row gap="sm" style={styles.inset}>
          <IconButton onBrand label="Close scanner" icon="close" onPress={goBack} />
          <ScannerTitle sessionId={sessionId} />
          {filming && (
            <IconButton
              onBrand
              label={torch ? 'Turn torch off' : 'Turn torch on'}
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Stack>
      </View>
      <View style={styles.middle}>
        {access === 'denied' || access === 'broken' ? (
          <NoCamera denied={access === 'denied'} onRetry={askAgain} />
        ) : (
          <View style={styles.frame} />
        )}
        {focused && <Snackbar />}
      </View>
      {result ? (
        <ScanResult result={result} onDismiss={dismiss} />
      ) : (
        <View style={[styles.shade, { paddingBottom: bottom }]}>
          <Stack style={styles.inset}>
            {filming && (
              <Text color="onBrand" centered>
                Point at the code on the customer’s phone
              </Text>
            )}
            <SearchByName />
          </Stack>
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.scanGround },
  shade: { backgroundColor: colors.scanShade },
  inset: { ...column, padding: spacing.lg },
  middle: { flex: 1, overflow: 'hidden' },
  frame: {
    alignSelf: 'center',
    width: 250,
    height: 250,
    marginTop: 80,
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radius.header,
  },
}))
