import {
  addDislike,
  countRecipesWithDislike,
  listIngredientNames,
  MAX_NAME_LENGTH,
  suggestDislikes,
} from '@steadyfork/core'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { SectionHeader } from '../../components/SectionHeader'
import { Row } from '../../components/Stack'
import { TextField } from '../../components/TextField'
import { useCatalogueItems } from '../../hooks/catalogue/useCatalogue'
import { usePreferenceField } from './usePreferencesForm'

const MAX_SUGGESTION_COUNT = 4

export function DislikesField() {
  const { t } = useTranslation()
  const recipes = useCatalogueItems('recipe')
  const [dislikes, setDislikes] = usePreferenceField('dislikes')
  const [text, setText] = useState('')
  // The typed term is in the form from its first letter, so leaving the field cannot lose it.
  const [addedTerms, setAddedTerms] = useState(dislikes)
  const ingredientNames = useMemo(() => listIngredientNames(recipes ?? []), [recipes])
  const suggestions = suggestDislikes(ingredientNames, text)
    .reduce(addDislike, addDislike([], text))
    .slice(0, MAX_SUGGESTION_COUNT)

  function updateTerms(terms: string[], newText: string) {
    setAddedTerms(terms)
    setText(newText)
    setDislikes(addDislike(terms, newText))
  }

  const addTerm = (term: string) =>
    updateTerms(addDislike(addedTerms, term.slice(0, MAX_NAME_LENGTH)), '')
  const describeEffect = (term: string) =>
    recipes?.length
      ? t('profile.hides', { count: countRecipesWithDislike(recipes, term) })
      : undefined

  return (
    <>
      <SectionHeader title={t('profile.dislikes')} />
      <TextField
        isLabelHidden
        label={t('profile.addDislike')}
        icon={Plus}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(newText) => updateTerms(addedTerms, newText)}
        onSubmitEditing={() => addTerm(text)}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((term) => (
            <ListRow
              key={term}
              title={term}
              subtitle={describeEffect(term)}
              trailing={<Icon icon={Plus} color="primary" />}
              onPress={() => addTerm(term)}
            />
          ))}
        </ListCard>
      )}
      <Row isWrapping>
        {addedTerms.map((term) => (
          <Button
            key={term}
            isCompact
            variant="tonal"
            icon={X}
            label={[term, describeEffect(term)].filter(Boolean).join(' · ')}
            accessibilityLabel={t('profile.removeDislike', { term })}
            onPress={() =>
              updateTerms(
                addedTerms.filter((other) => other !== term),
                text,
              )
            }
          />
        ))}
      </Row>
    </>
  )
}
