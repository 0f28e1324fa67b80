import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SIZES, SPACING, type ColorName } from '../theme'
import { Icon } from './Icon'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useIsCrampedLayout } from './useIsCrampedLayout'

interface Props {
  title: string
  subtitle?: string
  /** Bold text at the end of the row, or below the title when space is short. */
  value?: string
  leading?: ReactNode
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode
  isTitleStrong?: boolean
  titleColor?: ColorName
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  isTitleStrong,
  titleColor,
  onPress,
}: Props) {
  const isCramped = useIsCrampedLayout()
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant={isTitleStrong ? 'bodyStrong' : 'body'} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && isCramped ? <Text variant="bodyStrong">{value}</Text> : null}
      </Column>
      {value && !isCramped ? (
        <Text variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  )

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '55%' },
})
