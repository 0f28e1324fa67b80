import { MAX_FREE_TEXT_LENGTH } from '@steadyfork/core'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { Button } from '../../components/Button'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { TextField } from '../../components/TextField'

interface Props {
  text: string
  error: Error | null
  onChange: (text: string) => void
  onSave: () => void
  onClose: () => void
}

export function FreeTextSheet({ text, error, onChange, onSave, onClose }: Props) {
  const { t } = useTranslation()
  const inputRef = useRef<TextInput>(null)
  const isBlank = text.trim() === ''

  return (
    <Sheet
      title={t('plan.writeOwn')}
      initialFocusRef={inputRef}
      onClose={onClose}
      footer={<Button label={t('common.save')} isDisabled={isBlank} onPress={onSave} />}
    >
      <TextField
        ref={inputRef}
        label={t('plan.freeTextLabel')}
        placeholder={t('plan.freeTextPlaceholder')}
        value={text}
        maxLength={MAX_FREE_TEXT_LENGTH}
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={isBlank ? undefined : onSave}
      />
      <ErrorNotice error={error} />
    </Sheet>
  )
}
