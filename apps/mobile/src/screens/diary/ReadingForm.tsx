import {
  getReadingDate,
  HBA1C_UNITS,
  MAX_NOTE_LENGTH,
  READING_CONTEXTS,
  type Reading,
} from '@steadyfork/core'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { ListCard } from '../../components/Card'
import { FieldError } from '../../components/FieldError'
import { StackHeader } from '../../components/Headers'
import { PickerRow } from '../../components/PickerRow'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useDeleteReading, useSaveReading } from '../../hooks/diary/useReadingEdits'
import { useDiscardGuard } from '../../navigation/useDiscardGuard'
import { isInPhoneZone } from './changeReadingTime'
import { MealChoices } from './MealChoices'
import { CONTEXT_ICONS } from './readingStyles'
import { ReadingDateRow, ReadingTimeRow } from './ReadingTimeRows'
import { useReadingDraft } from './useReadingDraft'
import { ValueField } from './ValueField'

const READING_TYPES = ['glucose', 'hba1c'] as const

interface Props {
  /** Null adds a reading of `initialType`. */
  initialReading: Reading | null
  initialType: Reading['type']
}

export function ReadingForm({ initialReading, initialType }: Props) {
  const { t } = useTranslation()
  // A deletion sets the prop to null while the screen is still closing.
  const [storedReading] = useState(initialReading)
  const { draft, result, isInFuture, hasChanges, changeDraft, changeHba1cUnit } = useReadingDraft(
    storedReading,
    initialType,
  )
  const leaveForm = useDiscardGuard(hasChanges)
  const saveReading = useSaveReading()
  const deleteReading = useDeleteReading()
  const isGlucose = draft.type === 'glucose'
  const footnotes = [
    storedReading?.type === 'glucose' &&
      storedReading.source === 'meter' &&
      t('diary.form.fromMeter'),
    !isInPhoneZone(draft) && t('diary.form.otherTimeZone'),
  ].filter(Boolean)

  const saveButton = {
    label: t('common.save'),
    isDisabled: !result.isValid || isInFuture || deleteReading.isPending,
    isLoading: saveReading.isPending,
    onPress: () => result.isValid && saveReading.mutate(result.reading, { onSuccess: leaveForm }),
  }
  const footer = storedReading ? (
    <ButtonRow
      primary={saveButton}
      secondary={{
        variant: 'danger',
        icon: Trash,
        label: t('common.delete'),
        isLoading: deleteReading.isPending,
        onPress: () => deleteReading.mutate(storedReading, { onSuccess: leaveForm }),
      }}
    />
  ) : (
    <Button {...saveButton} />
  )

  return (
    <Screen
      header={
        <StackHeader title={t(storedReading ? 'diary.form.editTitle' : 'diary.addReading')} />
      }
      footer={footer}
    >
      {!storedReading && (
        <SegmentedControl
          label={t('diary.form.type')}
          options={READING_TYPES.map((value) => ({ value, label: t(`diary.types.${value}`) }))}
          value={draft.type}
          onChange={(type) => changeDraft({ type })}
        />
      )}
      <ValueField
        draft={draft}
        result={result}
        isAutoFocused={!storedReading}
        onChange={(valueText) => changeDraft({ valueText })}
      />
      {!isGlucose && (
        <SegmentedControl
          label={t('diary.form.hba1cUnit')}
          options={HBA1C_UNITS.map((value) => ({ value, label: t(`common.hba1cUnits.${value}`) }))}
          value={draft.hba1cUnit}
          onChange={changeHba1cUnit}
        />
      )}
      <ListCard>
        {isGlucose && (
          <PickerRow
            label={t('diary.form.context')}
            icon={CONTEXT_ICONS[draft.context]}
            options={READING_CONTEXTS.map((value) => ({
              value,
              label: t(`diary.contexts.${value}`),
            }))}
            value={draft.context}
            onChange={(context) => changeDraft({ context })}
          />
        )}
        <ReadingDateRow time={draft} onChange={changeDraft} />
        <ReadingTimeRow time={draft} onChange={changeDraft} />
      </ListCard>
      {isInFuture && <FieldError message={t('diary.form.inFuture')} />}
      {footnotes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {footnotes.join(' ')}
        </Text>
      )}
      {isGlucose && draft.context === 'after_meal' && (
        <MealChoices
          date={getReadingDate(draft)}
          storedMeal={storedReading?.type === 'glucose' ? storedReading.meal : null}
          value={draft.meal}
          onChange={(meal) => changeDraft({ meal })}
        />
      )}
      <TextField
        multiline
        isLabelHidden
        label={t('diary.form.note')}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => changeDraft({ note })}
      />
    </Screen>
  )
}
