import { reloadAppAsync } from 'expo'
import { AppState, type AppStateStatus } from 'react-native'
import { restartOnTimeZoneChange } from '../../src/native/phone/restartOnTimeZoneChange'

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => undefined) }))

const DEFAULT_OPTIONS = new Intl.DateTimeFormat().resolvedOptions()

function setTimeZone(timeZone: string) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...DEFAULT_OPTIONS, timeZone })
}

function emitAppState(state: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state)
}

beforeEach(() => {
  jest.clearAllMocks()
  setTimeZone('Europe/London')
  restartOnTimeZoneChange()
})

it('restarts when the app becomes active in another time zone', () => {
  setTimeZone('America/Toronto')

  emitAppState('active')

  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

it('does not restart in the same time zone', () => {
  emitAppState('active')

  expect(reloadAppAsync).not.toHaveBeenCalled()
})

it('does not restart in the background', () => {
  setTimeZone('America/Toronto')

  emitAppState('background')

  expect(reloadAppAsync).not.toHaveBeenCalled()
})
