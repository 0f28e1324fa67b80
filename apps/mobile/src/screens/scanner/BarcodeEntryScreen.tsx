import { normalizeBarcode } from '@steadyfork/core'
import Barcode from 'lucide-react-native/icons/barcode'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardController } from 'react-native-keyboard-controller'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import type { ScreenProps } from '../../navigation/routes'

const MAX_TEXT_LENGTH = 32

export function BarcodeEntryScreen({ navigation }: ScreenProps<'BarcodeEntry'>) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const [isRejected, setIsRejected] = useState(false)
  const usBarcode = isRejected ? normalizeBarcode(text, 'upc_a') : null

  function changeText(newText: string) {
    setText(newText)
    setIsRejected(false)
  }

  function openResult(barcode: string) {
    void KeyboardController.dismiss()
    navigation.navigate('ProductResult', { barcode })
  }

  function submitText() {
    const barcode = normalizeBarcode(text, 'typed')
    if (barcode) openResult(barcode)
    else setIsRejected(true)
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('scanner.entry.lookUp')}
          isDisabled={text.trim() === ''}
          onPress={submitText}
        />
      }
    >
      <Column gap="lg">
        <PageIntro title={t('scanner.typeBarcode')} message={t('scanner.entry.message')} />
        <TextField
          autoFocus
          label={t('scanner.entry.label')}
          icon={Barcode}
          value={text}
          error={isRejected ? t('scanner.notFoodBarcode') : undefined}
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="search"
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        {usBarcode && (
          <>
            <Button
              variant="tonal"
              label={t('scanner.entry.tryAsUs')}
              onPress={() => openResult(usBarcode)}
            />
            <Text variant="label" color="textSecondary">
              {t('scanner.entry.twelveDigits')}
            </Text>
          </>
        )}
      </Column>
    </Screen>
  )
}
