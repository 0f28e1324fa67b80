import { findEntryRecipe, getEntryTitle, type PlanEntry, type RecipesById } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ListRow } from '../../components/ListRow'
import { RecipeImage } from '../../components/RecipeImage'
import { describePosition } from '../../i18n/planText'
import { useLocale } from '../../providers/LocaleProvider'
import { RADIUS } from '../../theme'

interface Props {
  entry: PlanEntry
  recipesById: RecipesById
  value: string
}

export function PlannedMealLine({ entry, recipesById, value }: Props) {
  const { t } = useTranslation()
  const locale = useLocale()
  return (
    <ListRow
      title={getEntryTitle(entry, recipesById)}
      subtitle={describePosition(t, locale, entry)}
      value={value}
      leading={
        <RecipeImage
          imageUrl={findEntryRecipe(entry, recipesById)?.imageUrl}
          style={styles.image}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ image: { width: 44, height: 44, borderRadius: RADIUS.small } })
