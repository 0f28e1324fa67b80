import Heart from 'lucide-react-native/icons/heart'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useFavouriteRecipes } from '../../hooks/recipes/useFavourites'
import type { ScreenProps } from '../../navigation/routes'
import { RecipeGrid } from './RecipeGrid'
import { useOpenRecipe } from './useOpenRecipe'

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>) {
  const { t } = useTranslation()
  const favourites = useFavouriteRecipes()
  const openRecipe = useOpenRecipe()
  const hasFavourites = Boolean(favourites.data?.length)

  return (
    <Screen header={<StackHeader title={t('recipes.favourites')} />} isScrollable={!hasFavourites}>
      <QueryState query={favourites}>
        {(recipes) =>
          hasFavourites ? (
            <RecipeGrid recipes={recipes} onSelect={openRecipe} />
          ) : (
            <StateView
              icon={Heart}
              title={t('recipes.noFavourites')}
              message={t('recipes.noFavouritesHint')}
            >
              <Button label={t('recipes.browse')} onPress={navigation.goBack} />
            </StateView>
          )
        }
      </QueryState>
    </Screen>
  )
}
