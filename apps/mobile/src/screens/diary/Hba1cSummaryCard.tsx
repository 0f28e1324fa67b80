import { getReadingDate, type Hba1cReading } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SummaryCard } from '../../components/Card'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { formatHba1cNumber } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'
import { SummaryValue } from './SummaryValue'

const MAX_BAR_COUNT = 4
const MAX_BAR_HEIGHT = 84
const MAX_BAR_FONT_SCALE = 1.3

interface Props {
  latestReading: Hba1cReading
  /** Newest first, `latestReading` included. */
  readings: Hba1cReading[]
}

export function Hba1cSummaryCard({ latestReading, readings }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const locale = useLocale()
  const { hba1cUnit } = useProfile()
  const barReadings = readings.slice(0, MAX_BAR_COUNT).reverse()
  const maxPercent = Math.max(...barReadings.map((reading) => reading.valuePercent))

  return (
    <SummaryCard>
      <Text variant="label" color="onSummarySecondary">
        {t('diary.hba1c.latestResult', {
          date: locale.formatDate(getReadingDate(latestReading), 'shortWithYear'),
        })}
      </Text>
      <SummaryValue
        value={formatHba1cNumber(locale, latestReading, hba1cUnit)}
        unit={t(`common.hba1cUnits.${hba1cUnit}`)}
      />
      {barReadings.length > 1 && (
        // The list below the card gives screen readers the same values.
        <Row aria-hidden align="flex-end" style={styles.bars}>
          {barReadings.map((reading) => (
            <Column key={reading.id} isFlexible gap="xs" align="center">
              <Text
                variant="labelStrong"
                color="onSummary"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatHba1cNumber(locale, reading, hba1cUnit)}
              </Text>
              <View
                style={[
                  styles.bar,
                  reading !== latestReading && styles.earlierBar,
                  {
                    height: (MAX_BAR_HEIGHT * reading.valuePercent) / maxPercent,
                    backgroundColor: colors.onSummarySecondary,
                  },
                ]}
              />
              <Text
                variant="micro"
                color="onSummarySecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {locale.formatDate(getReadingDate(reading), 'short')}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </SummaryCard>
  )
}

const styles = StyleSheet.create({
  bars: { marginTop: SPACING.sm },
  bar: { width: 36, borderRadius: RADIUS.small },
  earlierBar: { opacity: 0.4 },
})
