import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ButtonRow } from '../../components/ButtonRow'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { RecipeImage } from '../../components/RecipeImage'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { useRecipe } from '../../hooks/recipes/useRecipe'
import type { ScreenProps } from '../../navigation/routes'
import { useProfile } from '../../providers/contexts'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme'
import { FavouriteButton } from './FavouriteButton'
import { RecipeContent } from './RecipeContent'

const IMAGE_ASPECT_RATIO = 1.25
const BODY_OVERLAP = RADIUS.sheet

export function RecipeDetailScreen({ navigation, route }: ScreenProps<'RecipeDetail'>) {
  const { recipeId } = route.params
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { householdSize } = useProfile()
  const query = useRecipe(recipeId)
  const [servings, setServings] = useState(route.params.servings ?? householdSize)
  const [isImageHidden, setIsImageHidden] = useState(false)
  const imageHeight = useWindowDimensions().width / IMAGE_ASPECT_RATIO - BODY_OVERLAP

  const handleScroll = (offset: number) =>
    setIsImageHidden(offset + insets.top + SIZES.header > imageHeight)

  const header = (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top },
        isImageHidden && { backgroundColor: colors.background, boxShadow: SHADOWS.card },
      ]}
    >
      <StackHeader title={isImageHidden ? query.data?.title : undefined}>
        {query.data && <FavouriteButton recipe={query.data} />}
      </StackHeader>
    </View>
  )
  const footer = query.data && (
    <ButtonRow
      secondary={{
        label: t('cooking.cook'),
        icon: CookingPot,
        onPress: () => navigation.navigate('Cooking', { recipeId, servings }),
      }}
      primary={{
        label: t('recipes.addToPlan'),
        icon: CalendarPlus,
        onPress: () => navigation.navigate('AddToPlan', { recipeId, servings }),
      }}
    />
  )

  return (
    <Screen isEdgeToEdge header={header} footer={footer} onScroll={handleScroll}>
      <RecipeImage imageUrl={query.data?.imageUrl} style={styles.image} />
      <Column gap="md" style={[styles.body, { backgroundColor: colors.background }]}>
        <QueryState query={query}>
          {(recipe) => (
            <RecipeContent recipe={recipe} servings={servings} onChangeServings={setServings} />
          )}
        </QueryState>
      </Column>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  body: {
    marginTop: -BODY_OVERLAP - SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
})
