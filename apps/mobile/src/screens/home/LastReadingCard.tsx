export function LastReadingCard() {
  return null
}
