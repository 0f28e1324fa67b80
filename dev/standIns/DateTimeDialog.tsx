import { Button } from '@steadyfork/mobile/src/components/Button'
import { Sheet } from '@steadyfork/mobile/src/components/Sheet'
import type { DateTimeDialogProps } from '@steadyfork/mobile/src/native/adapters'
import { format } from 'date-fns/format'
import { useState } from 'react'

const INPUT_STYLE = {
  font: '20px system-ui',
  padding: 14,
  borderRadius: 16,
  border: '1px solid #84958C',
}

const formatDate = (date: Date) => format(date, 'yyyy-MM-dd')

export function DateTimeDialog({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const [parts, setParts] = useState({ date: formatDate(value), time: format(value, 'HH:mm') })
  const confirmValue = () => onConfirm(new Date(`${parts.date}T${parts.time}`))

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!parts[mode]} onPress={confirmValue} />}
    >
      <input
        type={mode}
        aria-label={`Choose ${mode}`}
        value={parts[mode]}
        max={mode === 'date' ? maximumDate && formatDate(maximumDate) : undefined}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
    </Sheet>
  )
}
