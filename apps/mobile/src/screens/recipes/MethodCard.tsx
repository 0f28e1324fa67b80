import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'

export function MethodCard({ steps }: { steps: string[] }) {
  const { colors } = useTheme()
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <Row key={index} accessible gap="md" align="flex-start">
          <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
            <Text variant="labelStrong" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Column isFlexible>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
})
