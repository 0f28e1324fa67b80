import { getOtherHba1cUnit, getReadingDate, type Hba1cReading } from '@steadyfork/core'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SummaryCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { QueryState } from '../../components/QueryState'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useLatestHba1cReading } from '../../hooks/diary/useReadings'
import { formatHba1c } from '../../i18n/glucoseText'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useToday } from '../../providers/TodayProvider'
import { RADIUS, SPACING } from '../../theme'

export function LatestHba1cCard() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const locale = useLocale()
  const today = useToday()
  const { hba1cUnit } = useProfile()
  const query = useLatestHba1cReading()

  function describeDetails(reading: Hba1cReading): string {
    const date = getReadingDate(reading)
    const isThisYear = date.slice(0, 4) === today.slice(0, 4)
    return [
      formatHba1c(t, locale, reading, getOtherHba1cUnit(hba1cUnit)),
      locale.formatDate(date, isThisYear ? 'long' : 'longWithYear'),
    ].join(' · ')
  }

  return (
    <QueryState query={query} skeletonHeights={[70]}>
      {(reading) => (
        <Touchable onPress={() => navigation.navigate('Hba1cHistory')}>
          <SummaryCard style={styles.card}>
            <Column isFlexible>
              <Text variant="heading" color="onSummary">
                {reading
                  ? t('diary.hba1c.latest', { value: formatHba1c(t, locale, reading, hba1cUnit) })
                  : t('diary.types.hba1c')}
              </Text>
              <Text variant="caption" color="onSummarySecondary">
                {reading ? describeDetails(reading) : t('diary.hba1c.addHint')}
              </Text>
            </Column>
            <Icon icon={ChevronRight} size={20} color="onSummarySecondary" />
          </SummaryCard>
        </Touchable>
      )}
    </QueryState>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
})
