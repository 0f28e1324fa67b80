import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SIZES, SPACING } from '../theme'
import { IconButton } from './IconButton'
import { Column, Row } from './Stack'
import { Text } from './Text'
import { useIsCrampedLayout } from './useIsCrampedLayout'
import { useIsNarrowScreen } from './useIsNarrowScreen'

export function BackButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function leaveScreen() {
    // A second press that was queued before the screen unmounted would also pop the one beneath.
    if (navigation.isFocused()) navigation.goBack()
  }

  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={leaveScreen} />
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
  const isNarrow = useIsNarrowScreen()
  const isCramped = useIsCrampedLayout()
  return (
    <Row isWrapping={!eyebrow} gap="xs" justify="space-between" style={styles.header}>
      <Column style={styles.titles}>
        {eyebrow ? (
          <Text variant="label" color="textSecondary">
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={isNarrow || isCramped ? 'subtitle' : 'title'}
          numberOfLines={2}
        >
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
    minHeight: SIZES.header,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  action: { minWidth: SIZES.touchTarget },
  titles: { flexShrink: 1 },
  tabActions: { maxWidth: '100%' },
})
