import { StyleSheet } from 'react-native'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import type { ColorName } from '../../theme'

interface Props {
  value: string
  unit: string
  color?: ColorName
}

/** The large number of a SummaryCard. */
export function SummaryValue({ value, unit, color = 'onSummary' }: Props) {
  return (
    <Row accessible isWrapping gap="xs" align="baseline" style={styles.row}>
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text color="onSummarySecondary">{unit}</Text>
    </Row>
  )
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' } })
