import type { Recipe } from '@steadyfork/core'
import Heart from 'lucide-react-native/icons/heart'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { useFavourite } from '../../hooks/recipes/useFavourites'

export function FavouriteButton({
  recipe,
  style,
}: {
  recipe: Recipe
  style?: StyleProp<ViewStyle>
}) {
  const { t } = useTranslation()
  const { isFavourite, toggleFavourite } = useFavourite(recipe.id)
  return (
    <IconButton
      icon={Heart}
      label={t(isFavourite ? 'recipes.removeFavourite' : 'recipes.addFavourite', {
        title: recipe.title,
      })}
      color={isFavourite ? 'danger' : 'text'}
      isFilled={isFavourite}
      onPress={toggleFavourite}
      style={style}
    />
  )
}
