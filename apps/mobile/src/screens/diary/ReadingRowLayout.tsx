import type { Reading } from '@steadyfork/core'
import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { IconTile } from '../../components/IconTile'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { SPACING } from '../../theme'

const TILE_SIZE = 40
const MIN_WIDTH_WITH_TILE = 360

interface Props extends PropsWithChildren {
  reading: Reading
  icon: LucideIcon
  title: string
  subtitle: string
  mealText?: string
  /** What a screen reader says in place of the children, which display the value. */
  valueLabel: string
}

/** A row that opens the form of `reading`. */
export function ReadingRowLayout({
  reading,
  icon,
  title,
  subtitle,
  mealText,
  valueLabel,
  children,
}: Props) {
  const navigation = useStackNavigation()
  const isCramped = useIsCrampedLayout()
  const { width, fontScale } = useWindowDimensions()
  const hasTile = width / fontScale >= MIN_WIDTH_WITH_TILE
  const detailStyle = hasTile && styles.indented

  return (
    <Touchable
      aria-label={[title, valueLabel, subtitle, mealText, reading.note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ReadingForm', { readingId: reading.id })}
      style={styles.row}
    >
      <Row gap="md">
        {hasTile && (
          <IconTile
            icon={icon}
            size={TILE_SIZE}
            tone={reading.type === 'hba1c' ? 'info' : 'primary'}
          />
        )}
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {!isCramped && children}
      </Row>
      {isCramped && children}
      {mealText ? (
        <Text variant="captionStrong" color="primary" style={detailStyle}>
          {mealText}
        </Text>
      ) : null}
      {reading.note ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={detailStyle}>
          {reading.note}
        </Text>
      ) : null}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  indented: { marginLeft: TILE_SIZE + SPACING.md },
})
