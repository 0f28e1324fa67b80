import { View, type ViewProps, type ViewStyle } from 'react-native'
import { SPACING } from '../theme'

interface Props extends ViewProps {
  gap?: keyof typeof SPACING
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the free space of its parent. */
  isFlexible?: boolean
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: Props) {
  const layout = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  }
  return <View {...viewProps} style={[layout, style]} />
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      {...props}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  )
}
