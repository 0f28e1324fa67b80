import { classifyGlucose } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import { useProfile } from '../../providers/contexts'
import { STATUS_STYLES } from './readingStyles'

export function StatusBadge({ valueMgdl }: { valueMgdl: number }) {
  const { t } = useTranslation()
  const status = classifyGlucose(valueMgdl, useProfile())
  const { icon, tone } = STATUS_STYLES[status]
  return <Badge icon={icon} tone={tone} label={t(`diary.statuses.${status}`)} />
}
