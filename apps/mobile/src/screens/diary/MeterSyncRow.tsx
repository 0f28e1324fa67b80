import type { Meter } from '@steadyfork/core'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { RADIUS, SPACING } from '../../theme'
import { useMeterText } from '../meter/useMeterText'

/** Does not use Bluetooth until the user taps Sync. */
export function MeterSyncRow({ meter }: { meter: Meter }) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { getMeterName, describeLastSync } = useMeterText()
  const isCramped = useIsCrampedLayout()
  const name = getMeterName(meter)

  return (
    <Card style={[styles.card, !isCramped && styles.row]}>
      <Column accessible isFlexible={!isCramped} style={styles.texts}>
        <Text variant="labelStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {describeLastSync(meter)}
        </Text>
      </Column>
      <Button
        isCompact
        variant="text"
        icon={RefreshCw}
        label={t('meter.sync')}
        accessibilityLabel={t('meter.syncNamed', { name })}
        onPress={() => navigation.navigate('Meter', { meterId: meter.id })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: 0, paddingVertical: 0, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { paddingVertical: SPACING.xs },
})
