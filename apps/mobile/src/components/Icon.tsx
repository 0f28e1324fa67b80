import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import type { ColorName } from '../theme'

interface Props {
  icon: LucideIcon
  size?: number
  color?: ColorName
  isFilled?: boolean
  strokeWidth?: number
}

/** Decorative: the text or the label beside an icon carries its meaning. */
export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled, strokeWidth = 2 }: Props) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  )
}
