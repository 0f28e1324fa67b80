import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { TONES, type Tone } from '../theme'
import { Icon } from './Icon'

interface Props {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = 'primary', size = 40 }: Props) {
  const { colors } = useTheme()
  const { foreground, container } = TONES[tone]
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[container] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
