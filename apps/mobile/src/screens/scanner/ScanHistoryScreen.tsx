import { Screen } from '../../components/Screen'

export function ScanHistoryScreen() {
  return <Screen />
}
