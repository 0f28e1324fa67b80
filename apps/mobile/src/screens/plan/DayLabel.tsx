import type { CalendarDate, Plan } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { describeCarbTotal } from '../../i18n/planText'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { useToday } from '../../providers/TodayProvider'
import { RADIUS } from '../../theme'
import { MAX_CELL_FONT_SCALE } from './PlanCell'

interface Props {
  date: CalendarDate
  plan: Plan
  height: number
}

export function DayLabel({ date, plan, height }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate } = useLocale()
  const isToday = date === useToday()
  const entries = plan.entries.filter((entry) => entry.date === date)
  const amount = describeCarbTotal(t, entries, plan.recipesById)
  const textProps = {
    color: isToday ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  } as const

  return (
    <Column
      accessible
      role="group"
      aria-label={t('plan.dayCarbs', { date: formatDate(date, 'longWithWeekday'), amount })}
      align="center"
      justify="center"
      style={[
        styles.label,
        { height, backgroundColor: isToday ? colors.primary : colors.transparent },
      ]}
    >
      <Text {...textProps} variant="micro">
        {formatDate(date, 'weekday')}
      </Text>
      <Text {...textProps} variant="heading">
        {formatDate(date, 'day')}
      </Text>
      {entries.length > 0 && (
        <Text {...textProps} variant="micro" color={isToday ? 'onPrimary' : 'textSecondary'}>
          {amount}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ label: { gap: 2, borderRadius: RADIUS.summary } })
