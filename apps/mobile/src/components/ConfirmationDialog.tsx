import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '../theme'
import { Button } from './Button'
import { Card } from './Card'
import { Overlay } from './Overlay'
import { Column } from './Stack'
import { Text } from './Text'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface Props extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props) {
  const { t } = useTranslation()
  return (
    <Overlay label={title} onDismiss={() => onAnswer(false)}>
      <View style={styles.anchor}>
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Card>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  anchor: { flex: 1, justifyContent: 'center', padding: SPACING.xl, pointerEvents: 'box-none' },
  dialog: {
    maxHeight: '88%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  texts: { gap: SPACING.sm },
})
