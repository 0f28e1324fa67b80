import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ButtonRow } from '../../components/ButtonRow'
import { BackButton } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { RecipeImage } from '../../components/RecipeImage'
import { Screen } from '../../components/Screen'
import { Column, Row } from '../../components/Stack'
import { useRecipe } from '../../hooks/recipes/useRecipe'
import type { ScreenProps } from '../../navigation/routes'
import { useProfile } from '../../providers/contexts'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING } from '../../theme'
import { FavouriteButton } from './FavouriteButton'
import { RecipeContent } from './RecipeContent'

export function RecipeDetailScreen({ navigation, route }: ScreenProps<'RecipeDetail'>) {
  const { recipeId } = route.params
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { householdSize } = useProfile()
  const query = useRecipe(recipeId)
  const [servings, setServings] = useState(route.params.servings ?? householdSize)

  const header = (
    <Row justify="space-between" style={[styles.header, { top: insets.top + SPACING.md }]}>
      <BackButton />
      {query.data && <FavouriteButton recipe={query.data} />}
    </Row>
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
    <Screen isEdgeToEdge header={header} footer={footer}>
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
  header: {
    position: 'absolute',
    zIndex: 1,
    left: SIZES.gutter,
    right: SIZES.gutter,
    pointerEvents: 'box-none',
  },
  image: { aspectRatio: 1.25 },
  body: {
    marginTop: -RADIUS.sheet - SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
})
