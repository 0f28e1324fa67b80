import type { Article } from '@steadyfork/core'
import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import berryBowl from '../../../assets/dishes/berry-bowl.webp'
import salmonPlate from '../../../assets/dishes/salmon-plate.webp'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { RADIUS, SPACING } from '../../theme'
import { useReadingTime } from './useReadingTime'

const SECTION_IMAGES = { diet: salmonPlate, diabetes: berryBowl }

export function FeaturedArticleCard({ article }: { article: Article }) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const readingTime = useReadingTime(article)

  return (
    <Touchable onPress={() => navigation.navigate('Article', { slug: article.slug })}>
      <Card style={styles.card}>
        <Image
          accessibilityLabel=""
          source={SECTION_IMAGES[article.section]}
          style={styles.image}
        />
        <Column gap="xs" style={styles.content}>
          <Row isWrapping justify="space-between">
            <Badge label={t('learn.startHere')} />
            <Text variant="caption" color="textSecondary">
              {readingTime}
            </Text>
          </Row>
          <Text variant="heading">{article.title}</Text>
          <Text variant="label" color="textSecondary">
            {article.summary}
          </Text>
        </Column>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  image: {
    width: '100%',
    aspectRatio: 2.1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.md },
})
