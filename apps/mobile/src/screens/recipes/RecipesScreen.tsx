import Heart from 'lucide-react-native/icons/heart'
import { useTranslation } from 'react-i18next'
import { TabHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { RecipeBrowser } from './RecipeBrowser'
import { useOpenRecipe } from './useOpenRecipe'

export function RecipesScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const openRecipe = useOpenRecipe()

  const header = (
    <TabHeader title={t('common.tabs.Recipes')}>
      <IconButton
        icon={Heart}
        label={t('recipes.favourites')}
        onPress={() => navigation.navigate('Favourites')}
      />
    </TabHeader>
  )

  return (
    <Screen header={header} isScrollable={false}>
      <RecipeBrowser onSelect={openRecipe} />
    </Screen>
  )
}
