import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SPACING, TONES, type Tone } from '../theme'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'

interface Props {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone = 'primary', icon }: Props) {
  const { colors } = useTheme()
  const { foreground, container } = TONES[tone]
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} strokeWidth={2.6} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
})
