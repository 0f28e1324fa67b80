import { Screen } from '../../components/Screen'

export function RestoreOfferScreen() {
  return <Screen />
}
