import { Screen } from '../../components/Screen'

export function ProductFormScreen() {
  return <Screen />
}
