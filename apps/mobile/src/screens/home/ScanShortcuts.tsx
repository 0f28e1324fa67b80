export function ScanShortcuts() {
  return null
}
