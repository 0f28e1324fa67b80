import type { Meter } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { SPACING } from '../../theme'
import { useMeterText } from './useMeterText'

const MIN_WIDTH_FOR_ICON = 360

interface Props extends PropsWithChildren {
  meter: Meter
  onSync: () => void
}

/** A paired meter with its last sync and a Sync button. Its children are further actions. */
export function PairedMeterCard({ meter, onSync, children }: Props) {
  const { t } = useTranslation()
  const { getMeterName, describeLastSync } = useMeterText()
  const isCramped = useIsCrampedLayout()
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isCramped
  const name = getMeterName(meter)

  const syncButton = (
    <Button
      isCompact
      variant="tonal"
      icon={RefreshCw}
      label={t('meter.sync')}
      accessibilityLabel={t('meter.syncNamed', { name })}
      onPress={onSync}
    />
  )

  return (
    <Card style={[styles.card, isCramped && styles.crampedCard]}>
      <ListRow
        isTitleStrong
        leading={hasIcon && <IconTile icon={Bluetooth} />}
        title={name}
        subtitle={describeLastSync(meter)}
        trailing={isCramped ? null : syncButton}
      />
      {isCramped && syncButton}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: SPACING.xs },
  crampedCard: { paddingBottom: SPACING.md, gap: SPACING.sm },
})
