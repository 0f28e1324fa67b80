import { findProfileConflicts, type Recipe } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { describeConflicts } from '../../i18n/recipeText'
import { useProfile } from '../../providers/contexts'

/** Says why the recipe conflicts with the profile, if it does. */
export function useConflictText(recipe: Recipe | undefined): string | undefined {
  const { t } = useTranslation()
  const profile = useProfile()
  return recipe && describeConflicts(t, findProfileConflicts(recipe, profile))
}
