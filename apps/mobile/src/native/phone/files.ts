import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Files } from '../files'

const UNIFORM_TYPE_IDS = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports')

async function deleteExportedFiles(): Promise<void> {
  const directory = getExportDirectory()
  if (directory.exists) directory.delete()
}

/** A file stays until the next export: on Android the receiving app reads it after the sheet closes. */
async function prepareExportFile(fileName: string): Promise<File> {
  await deleteExportedFiles()
  const directory = getExportDirectory()
  directory.create()
  return new File(directory, fileName)
}

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] })
}

/** A failure is only logged: the restore can go on, and the system empties that directory. */
function deleteTemporaryCopy(file: File): void {
  try {
    file.delete()
  } catch (error) {
    console.warn('The copy of the picked file was not deleted', error)
  }
}

async function readPickedFile(file: File): Promise<string> {
  try {
    return await file.text()
  } finally {
    // The iOS picker returns a temporary copy. Android's returns the user's own file.
    if (Platform.OS === 'ios') deleteTemporaryCopy(file)
  }
}

export const files: Files = {
  deleteExportedFiles,

  async sharePdf({ fileName, html, pageSize }) {
    const file = await prepareExportFile(fileName)
    // Without textZoom, Android applies the system font scale and the text overflows its pages.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 })
    const printedFile = new File(uri)
    try {
      await printedFile.move(file)
    } catch (error) {
      // It lies outside the export directory, where nothing else would delete it.
      printedFile.delete()
      throw error
    }
    await shareFile(file, 'application/pdf')
  },

  async shareTextFile({ fileName, text, mimeType }) {
    const file = await prepareExportFile(fileName)
    // Bytes, because conversion to a native string may drop a leading byte order mark.
    file.write(new TextEncoder().encode(text))
    await shareFile(file, mimeType)
  },

  async pickFile() {
    // Providers report JSON under several MIME types, so a filter would hide valid files.
    // The native modules take only an array, although the type also allows a string.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] })
    return file && { sizeBytes: file.size, readText: () => readPickedFile(file) }
  },
}
