import { Screen } from '../../components/Screen'

export function Hba1cHistoryScreen() {
  return <Screen />
}
