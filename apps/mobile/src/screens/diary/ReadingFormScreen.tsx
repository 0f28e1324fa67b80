import { Screen } from '../../components/Screen'

export function ReadingFormScreen() {
  return <Screen />
}
