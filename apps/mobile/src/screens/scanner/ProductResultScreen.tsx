import { Screen } from '../../components/Screen'

export function ProductResultScreen() {
  return <Screen />
}
