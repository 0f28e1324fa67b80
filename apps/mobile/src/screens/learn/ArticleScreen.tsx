import { Screen } from '../../components/Screen'

export function ArticleScreen() {
  return <Screen />
}
