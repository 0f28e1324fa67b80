import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SIZES, SPACING } from '../theme'
import { IconButton } from './IconButton'
import { Column, Row } from './Stack'
import { Text } from './Text'

export function BackButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  )
}

/** The frame of a header with content of its own. */
export function HeaderRow({ children }: PropsWithChildren) {
  return (
    <Row gap="md" style={styles.header}>
      {children}
    </Row>
  )
}

/** The header of a pushed screen. Its child is an optional IconButton. */
export function StackHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <HeaderRow>
      <BackButton />
      <Column isFlexible>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </Column>
      <View style={styles.action}>{children}</View>
    </HeaderRow>
  )
}

/** The header of a tab. Its children are the actions. */
export function TabHeader({
  title,
  eyebrow,
  children,
}: PropsWithChildren<{ title: string; eyebrow?: string }>) {
  return (
    <Row isWrapping={!eyebrow} justify="space-between" style={styles.header}>
      <Column style={styles.titles}>
        {eyebrow ? (
          <Text variant="label" color="textSecondary">
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Row isWrapping={!eyebrow} style={styles.tabActions}>
        {children}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  action: { minWidth: SIZES.touchTarget },
  titles: { flexShrink: 1 },
  tabActions: { maxWidth: '100%' },
})
