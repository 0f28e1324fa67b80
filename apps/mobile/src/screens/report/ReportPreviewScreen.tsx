import { Screen } from '../../components/Screen'

export function ReportPreviewScreen() {
  return <Screen />
}
