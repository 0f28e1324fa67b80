import { INTOLERANCES, type Intolerance } from '@steadyfork/core'
import Bean from 'lucide-react-native/icons/bean'
import Egg from 'lucide-react-native/icons/egg'
import Fish from 'lucide-react-native/icons/fish'
import Milk from 'lucide-react-native/icons/milk'
import Nut from 'lucide-react-native/icons/nut'
import Shrimp from 'lucide-react-native/icons/shrimp'
import Wheat from 'lucide-react-native/icons/wheat'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../components/Chip'
import { SectionHeader } from '../../components/SectionHeader'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { capitalize } from '../../i18n/recipeText'
import { usePreferenceField } from './usePreferencesForm'

const ICONS = {
  gluten: Wheat,
  lactose: Milk,
  egg: Egg,
  nuts: Nut,
  fish: Fish,
  shellfish: Shrimp,
  soy: Bean,
}

export function IntoleranceChips() {
  const { t } = useTranslation()
  const [selected, setSelected] = usePreferenceField('intolerances')

  function toggleIntolerance(intolerance: Intolerance) {
    setSelected(
      selected.includes(intolerance)
        ? selected.filter((other) => other !== intolerance)
        : [...selected, intolerance],
    )
  }

  return (
    <>
      <SectionHeader title={t('profile.intolerances')} />
      <Row isWrapping>
        {INTOLERANCES.map((intolerance) => (
          <Chip
            key={intolerance}
            role="checkbox"
            label={capitalize(t(`recipes.tags.${intolerance}`))}
            icon={ICONS[intolerance]}
            isSelected={selected.includes(intolerance)}
            onPress={() => toggleIntolerance(intolerance)}
          />
        ))}
      </Row>
      {selected.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('profile.allergyHint')}
        </Text>
      )}
    </>
  )
}
