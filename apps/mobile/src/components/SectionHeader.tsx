import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '../theme'
import { Icon } from './Icon'
import { Column, Row } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  subtitle?: string
  icon?: LucideIcon
  trailing?: ReactNode
}

export function SectionHeader({ title, subtitle, icon, trailing }: Props) {
  return (
    <Row isWrapping justify="space-between" style={styles.header}>
      <Row style={styles.titles}>
        {icon && <Icon icon={icon} size={20} color="primary" />}
        <Column style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({ header: { marginTop: SPACING.xs }, titles: { flexShrink: 1 } })
