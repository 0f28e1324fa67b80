import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Keyboard, Platform } from 'react-native'
import { App } from '../../src/App'
import { DateTimeDialog } from '../../src/native/phone/DateTimeDialog'
import { openTab, pressButton } from '../support/actions'
import { renderApp } from '../support/renderApp'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open)

async function openDateDialog() {
  const { adapters } = await renderApp({ adapters: { DateTimeDialog } })
  await openTab('Plan')
  await pressButton('Build shopping list')
  await pressButton(/^From/)
  return { adapters }
}

async function confirmDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }
  if (Platform.OS === 'android') {
    act(() => openAndroidDialog.mock.lastCall?.[0].onValueChange?.(event, date))
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date)
    await pressButton('Done')
  }
}

beforeEach(() => jest.clearAllMocks())

it('passes the date from the native picker to its row', async () => {
  await openDateDialog()

  await confirmDate(new Date('2027-01-14T12:00'))

  expect(await screen.findByRole('button', { name: 'From' })).toHaveTextContent(/Tomorrow/)
})

it('dismisses the keyboard when the picker opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await openDateDialog()

  expect(dismissKeyboard).toHaveBeenCalled()
})

if (Platform.OS === 'android') {
  it('does not reopen the dialog when its row renders again', async () => {
    const { adapters } = await openDateDialog()

    screen.rerender(<App adapters={{ ...adapters }} />)

    expect(openAndroidDialog).toHaveBeenCalledTimes(1)
  })
}
