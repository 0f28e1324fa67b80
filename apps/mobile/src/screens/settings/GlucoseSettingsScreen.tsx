import { Screen } from '../../components/Screen'

export function GlucoseSettingsScreen() {
  return <Screen />
}
