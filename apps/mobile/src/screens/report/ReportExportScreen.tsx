import { Screen } from '../../components/Screen'

export function ReportExportScreen() {
  return <Screen />
}
