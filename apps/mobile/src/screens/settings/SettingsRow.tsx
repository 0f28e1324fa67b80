import type { LucideIcon } from 'lucide-react-native'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import type { Tone } from '../../theme'

interface Props {
  icon: LucideIcon
  tone?: Tone
  title: string
  subtitle?: string
  onPress: () => void
}

export function SettingsRow({ icon, tone, ...rowProps }: Props) {
  return <ListRow isTitleStrong leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
}
