import { LinearGradient } from 'expo-linear-gradient'
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SPACING } from '../theme'

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme()
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />
}

export function Divider() {
  const { colors } = useTheme()
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />
}

/** A card of rows, with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}

/** One row of a ListCard, for virtualised lists, where rows have no common parent. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

/** The dark green card. Its content uses the `onSummary` colours. */
export function SummaryCard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { colors } = useTheme()
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.summary, style]}
    >
      {children}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  list: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1 },
  segment: { paddingHorizontal: SPACING.lg },
  firstSegment: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  summary: { padding: 18, borderRadius: RADIUS.summary },
})
