import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { SPACING } from '../../theme'
import { MeterIllustration, type MeterIllustrationProps } from './MeterIllustration'

const ILLUSTRATION_SIZES = { regular: 216, compact: 148 }
const MIN_TALL_SCREEN_HEIGHT = 700

interface Props extends MeterIllustrationProps {
  title: string
  message: string
  isCompact?: boolean
}

/** The drawn meter with a title and a message. A screen reader announces each new title. */
export function StepHeading({ title, message, isCompact, ...illustrationProps }: Props) {
  const isCramped = useIsCrampedLayout()
  const isShortScreen = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT
  const size = ILLUSTRATION_SIZES[isCompact || isCramped || isShortScreen ? 'compact' : 'regular']

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  return (
    <Column align="center" gap="xs" style={styles.heading}>
      <MeterIllustration size={size} {...illustrationProps} />
      <Text role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  title: { marginTop: SPACING.md },
})
