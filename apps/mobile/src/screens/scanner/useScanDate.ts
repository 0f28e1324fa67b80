import { useRelativeDate } from '../../components/useRelativeDate'
import { getPhoneDate } from '../../i18n/phoneTime'

/** Returns a formatter for the date of a `scannedAt` instant. */
export function useScanDate() {
  const formatRelativeDate = useRelativeDate()
  return (scannedAt: string) => formatRelativeDate(getPhoneDate(new Date(scannedAt)), 'short')
}
