import type { LucideIcon } from 'lucide-react-native'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

interface Props {
  label: string
  value: string
  icon: LucideIcon
  onPress?: () => void
}

/** The look shared by the rows that open a picker. */
export function SelectRow({ label, value, icon, onPress }: Props) {
  return (
    <ListRow
      title={label}
      value={value}
      leading={<Icon icon={icon} color="primary" />}
      trailing={<Icon icon={ChevronsUpDown} size={18} color="textSecondary" />}
      onPress={onPress}
    />
  )
}
