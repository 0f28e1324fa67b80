import { Screen } from '../../components/Screen'

export function ScannerScreen() {
  return <Screen />
}
