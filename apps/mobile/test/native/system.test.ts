import { getCalendars, getLocales } from 'expo-localization'
import * as SecureStore from 'expo-secure-store'
import { Linking } from 'react-native'
import { readDeviceLocale } from '../../src/native/phone/deviceLocale'
import { system } from '../../src/native/phone/system'
import { tokenStore } from '../../src/native/phone/tokenStore'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}))
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}))

it('stores the token for this device only', async () => {
  await tokenStore.saveToken('token')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'this-device-only',
  })
})

it('numbers the first weekday from Sunday as 0', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'fr', regionCode: 'FR' }])
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }])

  expect(readDeviceLocale()).toEqual({
    languageCodes: ['fr'],
    regionCode: 'FR',
    firstWeekday: 1,
    uses24HourClock: true,
  })
})

it('encodes the text of a mail draft', async () => {
  await system.openMailDraft({ to: 'a@example.com', subject: 'A&B', body: 'x\n&bcc=y' })

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:a@example.com?subject=A%26B&body=x%0A%26bcc%3Dy',
  )
})
