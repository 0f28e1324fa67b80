import { Screen } from '../../components/Screen'

export function ProfileSettingsScreen() {
  return <Screen />
}
