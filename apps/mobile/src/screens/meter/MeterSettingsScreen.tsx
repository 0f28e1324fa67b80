import { Screen } from '../../components/Screen'

export function MeterSettingsScreen() {
  return <Screen />
}
