import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { useEffect, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { describeError } from '../i18n/describeError'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SPACING, TONES, type Tone } from '../theme'
import { Icon } from './Icon'
import { Column, Row } from './Stack'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  message: string
  title?: string
  tone?: Tone
  icon?: LucideIcon
}

export function Notice({ message, title, tone = 'primary', icon = Info, children }: Props) {
  const { colors } = useTheme()
  const { foreground, container } = TONES[tone]
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <Column isFlexible align="flex-start">
        {title ? <Text variant="labelStrong">{title}</Text> : null}
        <Text variant="label">{message}</Text>
        {children}
      </Column>
    </Row>
  )
}

/** Shows and announces a mutation's error. Sheets need it, because they cover the toast. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation()
  const message = error && describeError(t, error)

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return message ? <Notice tone="danger" icon={CircleAlert} message={message} /> : null
}

const styles = StyleSheet.create({ notice: { padding: SPACING.lg, borderRadius: RADIUS.card } })
