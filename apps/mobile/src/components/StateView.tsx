import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SPACING } from '../theme'
import { Icon } from './Icon'
import { Column } from './Stack'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  icon: LucideIcon
  /** A small warning icon on the plate, for offline and error states. */
  badgeIcon?: LucideIcon
  title: string
  message: string
}

/** An empty, offline or error state. Its children are the buttons for the next action. */
export function StateView({ icon, badgeIcon, title, message, children }: Props) {
  const { colors } = useTheme()
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <View style={[styles.circle, styles.halo, { backgroundColor: colors.primaryContainer }]}>
        <View style={[styles.circle, styles.plate, { backgroundColor: colors.surface }]}>
          <View style={[styles.circle, styles.rim, { borderColor: colors.border }]}>
            <Icon icon={icon} size={44} color="primary" strokeWidth={1.8} />
          </View>
        </View>
        {badgeIcon && (
          <View style={[styles.circle, styles.badge, { backgroundColor: colors.warningContainer }]}>
            <Icon icon={badgeIcon} color="warning" />
          </View>
        )}
      </View>
      <Text role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  halo: { width: 172, marginBottom: SPACING.lg },
  plate: { width: 122, boxShadow: SHADOWS.card },
  rim: { width: 98, borderWidth: 2 },
  badge: { position: 'absolute', right: 4, bottom: 12, width: 44 },
  title: { fontSize: 20, lineHeight: 27 },
  message: { maxWidth: '100%' },
  actions: { minWidth: 160, maxWidth: '100%', marginTop: SPACING.md },
})
