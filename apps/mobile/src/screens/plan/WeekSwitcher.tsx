import type { DateRange } from '@steadyfork/core'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useLocale } from '../../providers/LocaleProvider'
import { SPACING } from '../../theme'

interface Props {
  week: DateRange
  onShift: (weekCount: number) => void
}

export function WeekSwitcher({ week, onShift }: Props) {
  const { t } = useTranslation()
  const { formatDateRange } = useLocale()
  const buttonProps = { background: 'transparent', style: styles.button } as const

  return (
    <Row style={styles.switcher}>
      <IconButton
        {...buttonProps}
        icon={ChevronLeft}
        label={t('plan.previousWeek')}
        onPress={() => onShift(-1)}
      />
      <Text variant="labelStrong" align="center" aria-live="polite">
        {formatDateRange(week)}
      </Text>
      <IconButton
        {...buttonProps}
        icon={ChevronRight}
        label={t('plan.nextWeek')}
        onPress={() => onShift(1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  switcher: { maxWidth: '100%', gap: 0, marginLeft: -SPACING.sm },
  button: { width: 40 },
})
