import type { LucideIcon } from 'lucide-react-native'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'
import { ListCard } from '../../components/Card'
import type { Option } from '../../components/Chip'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Column } from '../../components/Stack'
import { Touchable } from '../../components/Touchable'
import { SettingsRow } from './SettingsRow'

interface Props<Value> {
  icon: LucideIcon
  title: string
  /** Shown in the sheet, below the options. */
  hint?: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A settings row that opens a sheet of radio buttons. A choice applies at once. */
export function ChoiceRow<Value>({ icon, title, hint, options, value, onChange }: Props<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectValue(newValue: Value) {
    setIsSheetOpen(false)
    onChange(newValue)
  }

  const radioButtons = options.map((option) => {
    const isSelected = option.value === value
    const mark = isSelected ? (
      <Icon icon={CircleCheck} size={26} color="primary" />
    ) : (
      <Icon icon={Circle} size={26} color="outline" />
    )
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectValue(option.value)}
      >
        <ListRow title={option.label} isTitleStrong={isSelected} trailing={mark} />
      </Touchable>
    )
  })

  return (
    <>
      <SettingsRow
        icon={icon}
        tone="info"
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Column role="radiogroup" aria-label={title}>
            <ListCard>{radioButtons}</ListCard>
          </Column>
          {hint ? <Notice message={hint} /> : null}
        </Sheet>
      )}
    </>
  )
}
