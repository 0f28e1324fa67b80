import { MAX_SERVINGS } from '@steadyfork/core'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Stack'
import { Stepper } from '../../components/Stepper'
import { Text } from '../../components/Text'
import { SPACING } from '../../theme'

export function ServingsRow({
  servings,
  onChange,
}: {
  servings: number
  onChange: (servings: number) => void
}) {
  const { t } = useTranslation()
  return (
    <Row isWrapping justify="space-between" style={styles.row}>
      <Row gap="md">
        <Icon icon={Users} color="primary" />
        <Text>{t('recipes.servings')}</Text>
      </Row>
      <Stepper
        label={t('recipes.servings')}
        value={servings}
        max={MAX_SERVINGS}
        onChange={onChange}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } })
