import { Screen } from '../../components/Screen'

export function MeterScreen() {
  return <Screen />
}
