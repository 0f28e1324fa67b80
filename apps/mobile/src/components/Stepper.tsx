import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { RADIUS } from '../theme'
import { IconButton } from './IconButton'
import { Row } from './Stack'
import { Text } from './Text'

interface Props {
  label: string
  value: number
  max: number
  onChange: (value: number) => void
}

/** Steps through the whole numbers from 1 to `max`. */
export function Stepper({ label, value, max, onChange }: Props) {
  const { t } = useTranslation()
  const buttonProps = {
    color: 'primary',
    background: 'primaryContainer',
    style: styles.button,
  } as const

  function changeValue(newValue: number) {
    onChange(newValue)
    AccessibilityInfo.announceForAccessibility(`${label} ${newValue}`)
  }

  return (
    <Row gap="xs">
      <IconButton
        {...buttonProps}
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  value: { minWidth: 28 },
})
