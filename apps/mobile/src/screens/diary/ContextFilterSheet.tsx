import { READING_CONTEXTS, type ReadingContext } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { ChipGroup } from '../../components/Chip'
import { Sheet } from '../../components/Sheet'

interface Props {
  /** Null includes every context. */
  context: ReadingContext | null
  onChange: (context: ReadingContext | null) => void
  onClose: () => void
}

export function ContextFilterSheet({ context, onChange, onClose }: Props) {
  const { t } = useTranslation()

  function selectContext(newContext: ReadingContext | null) {
    onChange(newContext)
    onClose()
  }

  return (
    <Sheet title={t('diary.filterTitle')} onClose={onClose}>
      <ChipGroup
        label={t('diary.filterTitle')}
        options={[
          { value: null, label: t('diary.allContexts') },
          ...READING_CONTEXTS.map((value) => ({ value, label: t(`diary.contexts.${value}`) })),
        ]}
        value={context}
        onChange={selectContext}
      />
    </Sheet>
  )
}
