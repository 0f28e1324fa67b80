import {
  findEntryAt,
  listDates,
  listSlots,
  type DateRange,
  type Plan,
  type PlanEntry,
  type PlanPosition,
} from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { describePosition } from '../../i18n/planText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { SIZES, SPACING } from '../../theme'
import { DayLabel } from './DayLabel'
import { EmptyCell, MAX_CELL_FONT_SCALE, MealCell } from './PlanCell'

const MIN_CELL_WIDTH = 88
const DAY_COLUMN_WIDTH = 48
export const ROW_HEIGHT = 116

/** Sizes are explicit, because the pinned day column and the scrolling cells must line up. */
function useGridSizes(slotCount: number) {
  const { width, fontScale } = useWindowDimensions()
  const scale = Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE)
  const dayWidth = DAY_COLUMN_WIDTH * scale
  const fittingCellWidth = (width - 2 * SIZES.gutter - dayWidth) / slotCount - SPACING.sm
  return {
    dayWidth,
    cellWidth: Math.max(MIN_CELL_WIDTH * scale, Math.floor(fittingCellWidth)),
    rowHeight: ROW_HEIGHT * scale,
    headingHeight: (slotCount > 3 ? 32 : 18) * scale,
  }
}

function ColumnHeading({ label, width, height }: { label: string; width: number; height: number }) {
  return (
    <Column justify="flex-end" style={{ width, height }}>
      <Text
        variant="micro"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {label}
      </Text>
    </Column>
  )
}

interface Props {
  week: DateRange
  plan: Plan
  onAdd: (position: PlanPosition) => void
  onOpen: (entry: PlanEntry) => void
  onRemove: (entry: PlanEntry) => void
}

export function PlanGrid({ week, plan, onAdd, onOpen, onRemove }: Props) {
  const { t } = useTranslation()
  const locale = useLocale()
  const dates = listDates(week)
  const slots = listSlots(useProfile().mealsPerDay, plan.entries)
  const { dayWidth, cellWidth, rowHeight, headingHeight } = useGridSizes(slots.length)

  function renderCell(position: PlanPosition) {
    const entry = findEntryAt(plan.entries, position)
    const positionText = describePosition(t, locale, position)
    if (!entry) return <EmptyCell positionText={positionText} onPress={() => onAdd(position)} />
    return (
      <MealCell
        entry={entry}
        recipesById={plan.recipesById}
        positionText={positionText}
        onPress={() => onOpen(entry)}
        onLongPress={() => onRemove(entry)}
      />
    )
  }

  return (
    <Row align="flex-start" style={styles.grid}>
      <Column gap="sm">
        <ColumnHeading label={t('plan.carbsColumn')} width={dayWidth} height={headingHeight} />
        {dates.map((date) => (
          <DayLabel key={date} date={date} plan={plan} height={rowHeight} />
        ))}
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cells}
      >
        <Column gap="sm">
          <Row>
            {slots.map((slot) => (
              <ColumnHeading
                key={slot}
                label={t(`plan.slots.${slot}`)}
                width={cellWidth}
                height={headingHeight}
              />
            ))}
          </Row>
          {dates.map((date) => (
            <Row key={date}>
              {slots.map((slot) => (
                <View key={slot} style={{ width: cellWidth, height: rowHeight }}>
                  {renderCell({ date, slot })}
                </View>
              ))}
            </Row>
          ))}
        </Column>
      </ScrollView>
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { marginRight: -SIZES.gutter },
  cells: { paddingRight: SIZES.gutter, paddingBottom: SPACING.sm },
})
