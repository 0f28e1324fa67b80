import { Appearance, Linking, Share } from 'react-native'
import type { System } from '../adapters'

export const system: System = {
  openAppSettings: () => Linking.openSettings(),
  openMailDraft: ({ to, subject, body }) =>
    Linking.openURL(
      `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    ),
  async shareText(text) {
    await Share.share({ message: text })
  },
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
}
