import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Card } from '../../components/Card'
import { Skeleton } from '../../components/Skeleton'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useTheme } from '../../providers/ThemeProvider'

export function LookupProgress({ barcode }: { barcode: string }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <>
      <Card>
        <Row gap="md">
          <Column isFlexible>
            <Text role="heading" variant="subtitle">
              {t('scanner.result.lookingUp')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {barcode}
            </Text>
          </Column>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </Row>
        <Skeleton heights={[68]} />
      </Card>
      <Skeleton heights={[76, 320]} />
    </>
  )
}
