import type { LucideIcon } from 'lucide-react-native'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import type { Tone } from '../../theme'

interface Props {
  icon: LucideIcon
  tone?: Tone
  title: string
  subtitle?: string
  onPress: () => void
}

export function SettingsRow({ icon, tone, ...rowProps }: Props) {
  const isCramped = useIsCrampedLayout()
  return <ListRow leading={!isCramped && <IconTile icon={icon} tone={tone} />} {...rowProps} />
}
