export interface SharedItem {
  kind: 'pdf' | 'file' | 'text' | 'mail' | 'settings'
  name: string
  content: string
}

/** What the app has handed to the share sheet, the mail app or Settings, oldest first. */
export const sharedItems: SharedItem[] = []

export async function recordSharedItem(item: SharedItem): Promise<void> {
  sharedItems.push(item)
  window.parent.postMessage({ sharedItem: item })
}
