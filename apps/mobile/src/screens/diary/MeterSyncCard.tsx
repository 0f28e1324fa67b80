export function MeterSyncCard() {
  return null
}
