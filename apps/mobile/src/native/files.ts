export interface PdfDocument {
  fileName: string
  html: string
  /** In whole points, as Android requires. The margins are part of the HTML. */
  pageSize: { width: number; height: number }
}

export interface TextDocument {
  fileName: string
  text: string
  mimeType: 'text/csv' | 'application/json'
}

export interface PickedFile {
  sizeBytes: number
  /** Can be called once. */
  readText(): Promise<string>
}

export interface Files {
  /** Prints the HTML to a PDF and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>
  shareTextFile(document: TextDocument): Promise<void>
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
  deleteExportedFiles(): Promise<void>
}
