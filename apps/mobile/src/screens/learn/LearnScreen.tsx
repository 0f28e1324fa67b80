import { Screen } from '../../components/Screen'

export function LearnScreen() {
  return <Screen />
}
