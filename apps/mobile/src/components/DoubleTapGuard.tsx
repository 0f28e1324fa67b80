import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_TIMEOUT_MS = 300

/**
 * Covers its parent briefly after mounting. Without it, the second tap of a double tap presses
 * whichever control the first tap has brought under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])

  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null
}
