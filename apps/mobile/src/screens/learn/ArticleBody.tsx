import Lightbulb from 'lucide-react-native/icons/lightbulb'
import type { PropsWithChildren } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'
import Markdown, {
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display'
import { Icon } from '../../components/Icon'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme'

function Callout({ children }: PropsWithChildren) {
  const { colors } = useTheme()
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.callout, { backgroundColor: colors.warningContainer }]}
    >
      <Icon icon={Lightbulb} color="warning" />
      <Column isFlexible gap="sm">
        {children}
      </Column>
    </Row>
  )
}

const renderList: RenderFunction = (node, children) => (
  <Column key={node.key} gap="sm">
    {children}
  </Column>
)

/** Renders text with the design system, so that it follows the theme and the font scale. */
const RULES: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="md">
      {children}
    </Column>
  ),
  paragraph: (node, children) => <Column key={node.key}>{children}</Column>,
  textgroup: (node, children, parents) =>
    parents.some((parent) => parent.type.startsWith('heading')) ? (
      <Text key={node.key} role="heading" variant="heading" style={styles.heading}>
        {children}
      </Text>
    ) : (
      <Text key={node.key} style={styles.prose}>
        {children}
      </Text>
    ),
  text: (node) => node.content,
  softbreak: () => ' ',
  strong: (node, children) => (
    <NativeText key={node.key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, parents) => (
    <Row key={node.key} align="flex-start">
      <Text color="primary" style={[styles.prose, styles.strong, styles.marker]}>
        {hasParents(parents, 'ordered_list') ? `${node.index + 1}.` : '•'}
      </Text>
      <Column isFlexible>{children}</Column>
    </Row>
  ),
  blockquote: (node, children) => <Callout key={node.key}>{children}</Callout>,
  // The default rule loads remote images, and articles must work offline.
  image: () => null,
}

export function ArticleBody({ markdown }: { markdown: string }) {
  return <Markdown rules={RULES}>{markdown}</Markdown>
}

const styles = StyleSheet.create({
  prose: { lineHeight: 26 },
  strong: { fontFamily: TYPOGRAPHY.bodyStrong.fontFamily },
  heading: { marginTop: SPACING.md },
  marker: { minWidth: SPACING.lg, flexShrink: 0 },
  callout: { marginTop: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
})
