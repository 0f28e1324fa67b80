import type { PendingScan, ScannedProduct } from '@steadyfork/core'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { CheckMark } from '../../components/CheckMark'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { SPACING } from '../../theme'
import { GradeTile } from './Grade'
import { describeCarbs, isGradeEstimated } from './productText'
import { useScanDate } from './useScanDate'

function RemovableRow({
  name,
  onRemove,
  children,
}: PropsWithChildren<{ name: string; onRemove: () => void }>) {
  const { t } = useTranslation()
  return (
    <Row gap="xs">
      {children}
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('scanner.history.remove', { name })}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  )
}

interface PendingScanRowProps {
  scan: PendingScan
  onRetry: () => void
  onRemove: () => void
}

export function PendingScanRow({ scan, onRetry, onRemove }: PendingScanRowProps) {
  const { t } = useTranslation()
  const formatScanDate = useScanDate()
  const isCramped = useIsCrampedLayout()

  return (
    <RemovableRow name={scan.barcode} onRemove={onRemove}>
      <Touchable onPress={onRetry} style={styles.content}>
        {!isCramped && <IconTile icon={RefreshCw} tone="warning" size={48} />}
        <Column isFlexible>
          <Text variant={isCramped ? 'labelStrong' : 'bodyStrong'}>{scan.barcode}</Text>
          <Text variant="caption" color="textSecondary">
            {formatScanDate(scan.scannedAt)}
          </Text>
          <Text variant="labelStrong" color="primary">
            {t('common.tryAgain')}
          </Text>
        </Column>
      </Touchable>
    </RemovableRow>
  )
}

function ProductSummary({ product }: { product: ScannedProduct }) {
  const { t } = useTranslation()
  const formatScanDate = useScanDate()
  const isCramped = useIsCrampedLayout()
  const details = [
    formatScanDate(product.scannedAt),
    product.brand,
    isGradeEstimated(product) && t('scanner.estimate'),
  ]

  return (
    <>
      {!isCramped && <GradeTile product={product} />}
      <Column isFlexible>
        {isCramped && <GradeTile product={product} />}
        <Text variant="bodyStrong" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="label">{describeCarbs(t, product)}</Text>
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </>
  )
}

interface ProductRowProps {
  product: ScannedProduct
  onOpen: () => void
  onRemove: () => void
}

export function ProductRow({ product, onOpen, onRemove }: ProductRowProps) {
  return (
    <RemovableRow name={product.name} onRemove={onRemove}>
      <Touchable onPress={onOpen} style={styles.content}>
        <ProductSummary product={product} />
      </Touchable>
    </RemovableRow>
  )
}

interface SelectableProductRowProps {
  product: ScannedProduct
  isSelected: boolean
  onToggle: () => void
}

export function SelectableProductRow({ product, isSelected, onToggle }: SelectableProductRowProps) {
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.content}
      >
        <ProductSummary product={product} />
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </Row>
  )
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  remove: { marginRight: -SPACING.md },
})
