import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { ButtonRow } from '../../components/ButtonRow'
import { Card } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { ProgressBar } from '../../components/ProgressBar'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { Text } from '../../components/Text'
import { useRecipe } from '../../hooks/recipes/useRecipe'
import type { ScreenProps } from '../../navigation/routes'
import { SPACING } from '../../theme'
import { IngredientList } from './IngredientList'

export function CookingScreen({ navigation, route }: ScreenProps<'Cooking'>) {
  const { recipeId, servings } = route.params
  const { t } = useTranslation()
  const query = useRecipe(recipeId)
  const [stepIndex, setStepIndex] = useState(0)
  const steps = query.data?.steps ?? []
  const isLastStep = stepIndex >= steps.length - 1
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  function showStep(index: number) {
    setStepIndex(index)
    AccessibilityInfo.announceForAccessibility(steps[index] ?? '')
  }

  const footer = query.data && (
    <ButtonRow
      secondary={{
        label: t('cooking.previous'),
        isDisabled: stepIndex === 0,
        onPress: () => showStep(stepIndex - 1),
      }}
      primary={
        isLastStep
          ? { label: t('cooking.finish'), onPress: navigation.goBack }
          : { label: t('cooking.next'), onPress: () => showStep(stepIndex + 1) }
      }
    />
  )

  return (
    <Screen
      header={<StackHeader title={query.data?.title} />}
      footer={footer}
      scrollResetKey={stepIndex}
    >
      <QueryState query={query}>
        {(recipe) => (
          <>
            <Card style={styles.stepCard}>
              <Text role="heading" variant="bodyStrong" color="primary">
                {t('cooking.step', { step: stepIndex + 1, total: steps.length })}
              </Text>
              <ProgressBar fraction={(stepIndex + 1) / steps.length} />
              <Text maxFontSizeMultiplier={1.5} style={styles.stepText}>
                {steps[stepIndex]}
              </Text>
              {servings !== recipe.baseServings && (
                <Text variant="caption" color="textSecondary">
                  {t('recipes.writtenFor', { count: recipe.baseServings })}
                </Text>
              )}
            </Card>
            <SectionHeader
              title={t('recipes.ingredients')}
              subtitle={t('recipes.forServings', { count: servings })}
            />
            <IngredientList recipe={recipe} servings={servings} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stepCard: { minHeight: 280, padding: SPACING.xl },
  stepText: { fontSize: 24, lineHeight: 35 },
})
