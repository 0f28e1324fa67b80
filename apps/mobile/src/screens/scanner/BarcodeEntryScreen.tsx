import { Screen } from '../../components/Screen'

export function BarcodeEntryScreen() {
  return <Screen />
}
