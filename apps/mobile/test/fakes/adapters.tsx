import { View } from 'react-native'
import type { Adapters, SqliteConnection } from '../../src/native/adapters'
import { NOW } from '../support/builders'
import { createFakeMeterClient } from './meterClient'
import { openMemoryConnection } from './sqlite'

/** The adapters of one fresh installation. The component fakes pass their props to a View. */
export function createFakeAdapters(): Adapters {
  const connections = new Map<string, Promise<SqliteConnection>>()
  let token: string | null = null
  const createResolvingMock = () => jest.fn(async () => undefined)

  return {
    apiUrl: 'https://api.example.com',
    getCurrentTime: () => new Date(NOW),
    readDeviceLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      firstWeekday: 1,
      uses24HourClock: true,
    }),
    openDatabase(fileName) {
      const connection = connections.get(fileName) ?? openMemoryConnection()
      connections.set(fileName, connection)
      return connection
    },
    tokenStore: {
      readToken: async () => token,
      saveToken: async (newToken) => void (token = newToken),
      clearToken: async () => void (token = null),
    },
    files: {
      sharePdf: createResolvingMock(),
      shareTextFile: createResolvingMock(),
      pickFile: jest.fn(async () => null),
      deleteExportedFiles: createResolvingMock(),
    },
    system: {
      openAppSettings: createResolvingMock(),
      openMailDraft: createResolvingMock(),
      shareText: createResolvingMock(),
      setAppearance: jest.fn(),
    },
    barcodeCamera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      View: (props) => <View testID="camera" {...props} />,
    },
    meterClient: createFakeMeterClient(),
    DateTimeDialog: (props) => <View testID="date-time-dialog" {...props} />,
    HtmlPreview: (props) => <View testID="html-preview" {...props} />,
  }
}
