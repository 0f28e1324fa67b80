import { getScalePosition, GLUCOSE_STATUSES, SCALE_FRACTIONS } from '@steadyfork/core'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { formatGlucose } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'
import { STATUS_STYLES } from '../diary/readingStyles'

const MARKER_SIZE = 16

const toPercentage = (fraction: number): DimensionValue => `${fraction * 100}%`

/** Shows `valueMgdl` against the target range. The status badge says the same in words. */
export function RangeScale({ valueMgdl }: { valueMgdl: number }) {
  const { colors } = useTheme()
  const locale = useLocale()
  const profile = useProfile()
  // A label twice as wide as its outer segment is centred on that segment's inner end.
  const bounds = [
    { boundMgdl: profile.targetLow, widthFraction: 2 * SCALE_FRACTIONS.low },
    { boundMgdl: profile.targetHigh, widthFraction: 2 * SCALE_FRACTIONS.high },
  ]

  return (
    <View aria-hidden>
      <Row style={styles.track}>
        {GLUCOSE_STATUSES.map((status) => (
          <View
            key={status}
            style={[
              styles.segment,
              {
                flex: SCALE_FRACTIONS[status],
                backgroundColor: colors[STATUS_STYLES[status].summaryColor],
              },
            ]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: toPercentage(getScalePosition(valueMgdl, profile)),
              backgroundColor: colors.onSummary,
              borderColor: colors.summaryStart,
            },
          ]}
        />
      </Row>
      <Row justify="space-between" style={styles.labels}>
        {bounds.map(({ boundMgdl, widthFraction }) => (
          <Text
            key={boundMgdl}
            variant="caption"
            color="onSummarySecondary"
            align="center"
            style={{ width: toPercentage(widthFraction) }}
          >
            {formatGlucose(locale, boundMgdl, profile.glucoseUnit)}
          </Text>
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, gap: 3 },
  segment: { height: 6, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
  labels: { gap: 0, marginTop: SPACING.xs },
})
