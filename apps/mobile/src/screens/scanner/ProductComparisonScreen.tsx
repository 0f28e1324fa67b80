import { Screen } from '../../components/Screen'

export function ProductComparisonScreen() {
  return <Screen />
}
