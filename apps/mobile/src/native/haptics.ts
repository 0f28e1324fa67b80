import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch((error) =>
    console.warn('Haptic feedback failed', error),
  )
}
