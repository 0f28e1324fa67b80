import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { files } from '../../src/native/phone/files'

const mockContentsByUri = new Map<string, Uint8Array | null>()
const mockMove = jest.fn()

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
// As on the phone, creating what exists and deleting what does not exist both throw.
jest.mock('expo-file-system', () => {
  class Entry {
    static pickFileAsync = jest.fn()
    uri: string
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
    }
    get exists() {
      return mockContentsByUri.has(this.uri)
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} exists`)
      mockContentsByUri.set(this.uri, null)
    }
    write(content: Uint8Array) {
      mockContentsByUri.set(this.uri, content)
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`)
      for (const uri of mockContentsByUri.keys()) {
        if (uri.startsWith(this.uri)) mockContentsByUri.delete(uri)
      }
    }
    async move(destination: Entry) {
      await mockMove()
      this.delete()
      destination.write(new Uint8Array())
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } }
})

const PDF = { fileName: 'diary.pdf', html: '<p>126</p>', pageSize: { width: 595, height: 842 } }
const CSV = { fileName: 'diary.csv', text: '\ufeffé', mimeType: 'text/csv' } as const

const listFileUris = () =>
  [...mockContentsByUri].filter(([, content]) => content !== null).map(([uri]) => uri)

beforeEach(() => {
  jest.clearAllMocks()
  mockContentsByUri.clear()
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const uri = 'file:///cache/Print/uuid.pdf'
    mockContentsByUri.set(uri, new Uint8Array())
    return { uri, numberOfPages: 1 }
  })
})

describe('sharePdf', () => {
  it('prints at the page size, whatever the system font scale', async () => {
    await files.sharePdf(PDF)

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: PDF.html,
      width: 595,
      height: 842,
      textZoom: 100,
    })
  })

  it('shares the PDF under its own name', async () => {
    await files.sharePdf(PDF)

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/diary.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    })
  })

  it('rejects and leaves no file when the rename fails', async () => {
    mockMove.mockRejectedValueOnce(new Error('disk full'))

    await expect(files.sharePdf(PDF)).rejects.toThrow('disk full')

    expect(listFileUris()).toEqual([])
  })
})

describe('shareTextFile', () => {
  it('writes UTF-8 and keeps the byte order mark', async () => {
    await files.shareTextFile(CSV)

    const bytes = mockContentsByUri.get('file:///cache/exports/diary.csv') ?? []
    expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9])
  })

  it('shares the file with its type', async () => {
    await files.shareTextFile(CSV)

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/diary.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    })
  })
})

describe('the export directory', () => {
  it('holds only the latest export', async () => {
    await files.shareTextFile(CSV)
    await files.sharePdf(PDF)

    expect(listFileUris()).toEqual(['file:///cache/exports/diary.pdf'])
  })

  it('is emptied by deleteExportedFiles', async () => {
    await files.sharePdf(PDF)

    await files.deleteExportedFiles()

    expect(listFileUris()).toEqual([])
  })
})

describe('pickFile', () => {
  const pickFileAsync: jest.Mock = jest.mocked(File.pickFileAsync)

  it('offers every type, as the array that the native modules require', async () => {
    pickFileAsync.mockResolvedValue({ canceled: true, result: null })

    await files.pickFile()

    expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] })
  })

  it('returns null when the user cancels', async () => {
    pickFileAsync.mockResolvedValue({ canceled: true, result: null })

    expect(await files.pickFile()).toBeNull()
  })

  it('returns the size and the text of the picked file', async () => {
    pickFileAsync.mockResolvedValue({
      canceled: false,
      result: { size: 2, text: async () => '{}', delete: jest.fn() },
    })

    const file = await files.pickFile()

    expect([file?.sizeBytes, await file?.readText()]).toEqual([2, '{}'])
  })

  async function countDeletionsAfterReading(platform: 'ios' | 'android') {
    const platformStub = jest.replaceProperty(Platform, 'OS', platform)
    const result = { size: 2, text: async () => '{}', delete: jest.fn() }
    pickFileAsync.mockResolvedValue({ canceled: false, result })
    await (await files.pickFile())?.readText()
    platformStub.restore()
    return result.delete.mock.calls.length
  }

  it('deletes the temporary copy after reading it on iOS', async () => {
    expect(await countDeletionsAfterReading('ios')).toBe(1)
  })

  it('keeps the original file on Android', async () => {
    expect(await countDeletionsAfterReading('android')).toBe(0)
  })
})
