import { normalizeBarcode } from '@steadyfork/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Svg, Path } from 'react-native-svg'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { Text } from '../../components/Text'
import type { DetectedBarcode } from '../../native/barcodeCamera'
import { playLightHaptic } from '../../native/haptics'
import { useAdapters } from '../../providers/contexts'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'

const FRAME_CORNERS_PATH =
  'M3 40V23A20 20 0 0 1 23 3H40 M220 3H237A20 20 0 0 1 257 23V40 M257 120V137A20 20 0 0 1 237 157H220 M40 157H23A20 20 0 0 1 3 137V120'

function BarcodeFrame() {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 260 160" fill="none" strokeLinecap="round">
        <Path d={FRAME_CORNERS_PATH} stroke={colors.onDarkFill} strokeWidth={5} />
        <Path d="M28 80H232" stroke={colors.summaryInRange} strokeWidth={3} />
      </Svg>
    </View>
  )
}

interface Props {
  /** Called at most once while the component is mounted. */
  onScan: (barcode: string) => void
  onError: () => void
}

/** The camera runs while this is mounted. */
export function Viewfinder({ onScan, onError }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { barcodeCamera } = useAdapters()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasRejectedBarcode, setHasRejectedBarcode] = useState(false)
  const hasScannedRef = useRef(false)

  useEffect(() => {
    if (hasRejectedBarcode) AccessibilityInfo.announceForAccessibility(t('scanner.notFoodBarcode'))
  }, [hasRejectedBarcode, t])

  function handleDetection({ text, format }: DetectedBarcode) {
    if (hasScannedRef.current) return
    const barcode = format === 'other' ? null : normalizeBarcode(text, format)
    if (barcode === null) return setHasRejectedBarcode(true)

    hasScannedRef.current = true
    playLightHaptic()
    onScan(barcode)
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.onLightFill }]}>
      <barcodeCamera.View isTorchOn={isTorchOn} onDetect={handleDetection} onError={onError} />
      <View style={styles.torchArea}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'scanner.camera.torchOff' : 'scanner.camera.torchOn')}
          color={isTorchOn ? 'onLightFill' : 'onDarkFill'}
          background={isTorchOn ? 'onDarkFill' : 'scrim'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <BarcodeFrame />
      <View style={styles.messageArea}>
        {hasRejectedBarcode ? (
          <Notice
            tone="warning"
            icon={CircleAlert}
            title={t('scanner.notFoodBarcode')}
            message={t('scanner.camera.notFoodHint')}
          />
        ) : (
          <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
            <Text variant="label" color="onDarkFill" align="center">
              {t('scanner.camera.hint')}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  torchArea: { flexGrow: 1, minHeight: 96, alignItems: 'flex-end' },
  frame: { width: '84%', aspectRatio: 260 / 160, alignSelf: 'center' },
  messageArea: { flexGrow: 1, minHeight: 96, justifyContent: 'flex-end' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
})
