import { findEntryRecipe, type PlanEntry, type RecipesById } from '@steadyfork/core'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down'
import Search from 'lucide-react-native/icons/search'
import Shuffle from 'lucide-react-native/icons/shuffle'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { ErrorNotice, Notice } from '../../components/Notice'
import { SwitchRow } from '../../components/SwitchRow'
import { useRemovePlanEntry, useSavePlanEntry } from '../../hooks/plan/usePlanEdits'
import { useConflictText } from '../../hooks/recipes/useConflictText'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { ServingsRow } from './ServingsRow'

interface Props {
  entry: PlanEntry
  recipesById: RecipesById
  onSwap: () => void
  onMove: () => void
  onClose: () => void
}

const renderIcon = (icon: LucideIcon) => <Icon icon={icon} color="primary" />

export function MealMenu({ entry, recipesById, onSwap, onMove, onClose }: Props) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const saveEntry = useSavePlanEntry()
  const removeEntry = useRemovePlanEntry()
  const recipe = findEntryRecipe(entry, recipesById)
  const conflictText = useConflictText(recipe)
  // Quick taps on the stepper build on the pending value, not on the last stored one.
  const shownEntry = saveEntry.isPending ? saveEntry.variables : entry

  function viewRecipe(recipeId: string) {
    onClose()
    navigation.navigate('RecipeDetail', { recipeId, servings: entry.servings })
  }

  function changeMeal() {
    onClose()
    navigation.navigate('MealPicker', {
      position: { date: entry.date, slot: entry.slot },
      currentEntry: entry,
    })
  }

  return (
    <>
      {conflictText && <Notice tone="warning" icon={TriangleAlert} message={conflictText} />}
      <ErrorNotice error={saveEntry.error ?? removeEntry.error} />
      {recipe && (
        <ListCard>
          <ListRow
            title={t('plan.viewRecipe')}
            leading={renderIcon(BookOpen)}
            onPress={() => viewRecipe(recipe.id)}
          />
          <ServingsRow
            servings={shownEntry.servings}
            onChange={(servings) => saveEntry.mutate({ ...shownEntry, servings })}
          />
          <SwitchRow
            label={t('plan.leftovers')}
            description={t('plan.leftoversHint')}
            isOn={shownEntry.isLeftover}
            onChange={(isLeftover) => saveEntry.mutate({ ...shownEntry, isLeftover })}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow title={t('plan.swap')} leading={renderIcon(Shuffle)} onPress={onSwap} />
        <ListRow title={t('plan.change')} leading={renderIcon(Search)} onPress={changeMeal} />
        <ListRow title={t('plan.move')} leading={renderIcon(CalendarArrowDown)} onPress={onMove} />
        <ListRow
          title={t('plan.remove')}
          titleColor="danger"
          leading={<Icon icon={Trash} color="danger" />}
          trailing={null}
          onPress={() => removeEntry.mutate(entry)}
        />
      </ListCard>
    </>
  )
}
