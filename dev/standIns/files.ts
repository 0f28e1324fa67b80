import type { Files, PickedFile } from '@steadyfork/mobile/src/native/files'
import { recordSharedItem, sharedItems } from './sharedItems'

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const file = input.files?.[0]
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null)
    })
    input.click()
  })
}

export const files: Files = {
  sharePdf: ({ fileName, html }) =>
    recordSharedItem({ kind: 'pdf', name: fileName, content: html }),
  shareTextFile: ({ fileName, text }) =>
    recordSharedItem({ kind: 'file', name: fileName, content: text }),
  pickFile,
  async deleteExportedFiles() {
    sharedItems.length = 0
  },
}
