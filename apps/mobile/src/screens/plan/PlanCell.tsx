import { findEntryRecipe, getEntryTitle, type PlanEntry, type RecipesById } from '@steadyfork/core'
import Plus from 'lucide-react-native/icons/plus'
import Utensils from 'lucide-react-native/icons/utensils'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { RecipeImage } from '../../components/RecipeImage'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useConflictText } from '../../hooks/recipes/useConflictText'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SHADOWS, SPACING, type Tone, TONES } from '../../theme'

export const MAX_CELL_FONT_SCALE = 1.6

const CELL_TEXT_PROPS = {
  variant: 'micro',
  numberOfLines: 3,
  maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
} as const

export function EmptyCell({
  positionText,
  onPress,
}: {
  positionText: string
  onPress: () => void
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={t('plan.addMeal', { position: positionText })}
      onPress={onPress}
      style={[styles.cell, styles.centred, styles.empty, { borderColor: `${colors.outline}88` }]}
    >
      <Icon icon={Plus} color="primary" />
    </Touchable>
  )
}

function CellFlag({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.flag, { backgroundColor: colors[TONES[tone].container] }]}>
      <Text {...CELL_TEXT_PROPS} numberOfLines={2} color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  )
}

interface MealCellProps {
  entry: PlanEntry
  recipesById: RecipesById
  positionText: string
  onPress: () => void
  onLongPress: () => void
}

export function MealCell({ entry, recipesById, positionText, ...pressHandlers }: MealCellProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const recipe = findEntryRecipe(entry, recipesById)
  const title = getEntryTitle(entry, recipesById)
  const conflictText = useConflictText(recipe)
  const leftoverText = entry.isLeftover ? t('plan.leftovers') : undefined
  const flagText = conflictText ?? leftoverText
  const label = [positionText, title, conflictText, leftoverText].filter(Boolean).join(', ')

  if (!recipe) {
    return (
      <Touchable
        aria-label={label}
        {...pressHandlers}
        style={[styles.cell, styles.centred, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon icon={Utensils} color="primary" />
        <Text {...CELL_TEXT_PROPS} align="center">
          {title}
        </Text>
      </Touchable>
    )
  }

  return (
    <Touchable
      aria-label={label}
      {...pressHandlers}
      style={[styles.cell, { backgroundColor: colors.surface, boxShadow: SHADOWS.card }]}
    >
      <RecipeImage imageUrl={recipe.imageUrl} style={styles.image} />
      <Text {...CELL_TEXT_PROPS} style={styles.title}>
        {title}
      </Text>
      {flagText && <CellFlag label={flagText} tone={conflictText ? 'warning' : 'primary'} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1, borderRadius: RADIUS.control },
  centred: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  empty: { borderWidth: 1.5, borderStyle: 'dashed' },
  image: {
    height: '50%',
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  title: { marginHorizontal: 7, marginTop: SPACING.xs, marginBottom: 6, flexShrink: 0 },
  flag: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    maxWidth: '92%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
})
