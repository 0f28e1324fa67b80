import type { ContextStatistics } from '@steadyfork/core'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { formatGlucoseWithUnit } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING } from '../../theme'

/** Collapsed at first, so that the latest readings fit on the diary's first screen. */
export function ContextMeans({ contextStatistics }: { contextStatistics: ContextStatistics[] }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="captionStrong" color="primary">
          {t('diary.chart.contextMeans')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="primary" />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={[styles.panel, { backgroundColor: colors.background }]}>
          {contextStatistics.map(({ context, meanMgdl }) => (
            <Row key={context} accessible isWrapping gap="xs" justify="space-between">
              <Text variant="label">{t(`diary.contexts.${context}`)}</Text>
              <Text variant="labelStrong">
                {formatGlucoseWithUnit(t, locale, meanMgdl, glucoseUnit)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: SIZES.touchTarget,
    // The touch target overlaps the card's spacing, which saves height.
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  panel: {
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
  },
})
