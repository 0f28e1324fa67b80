import type { Meter } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Power from 'lucide-react-native/icons/power'
import Search from 'lucide-react-native/icons/search'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { MeterLayout } from './MeterLayout'
import { PairedMeterCard } from './PairedMeterCard'
import { StepHeading } from './StepHeading'

const INSTRUCTIONS = [
  { name: 'switchOn', icon: Power },
  { name: 'pairingMode', icon: Bluetooth },
  { name: 'keepClose', icon: Smartphone },
] as const

interface Props {
  pairedMeters: Meter[]
  onSync: (meter: Meter) => void
  onSearch: () => void
}

export function InstructionsStep({ pairedMeters, onSync, onSearch }: Props) {
  const { t } = useTranslation()
  return (
    <MeterLayout footer={<Button icon={Search} label={t('meter.search')} onPress={onSearch} />}>
      {pairedMeters.map((meter) => (
        <PairedMeterCard key={meter.id} meter={meter} onSync={() => onSync(meter)} />
      ))}
      <StepHeading
        isCompact
        badgeIcon={Bluetooth}
        title={t(pairedMeters.length > 0 ? 'meter.pairAnother' : 'meter.instructions.title')}
        message={t('meter.instructions.message')}
      />
      <ListCard>
        {INSTRUCTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            isTitleStrong
            leading={<IconTile icon={icon} />}
            title={t(`meter.instructions.${name}.title`)}
            subtitle={t(`meter.instructions.${name}.hint`)}
          />
        ))}
      </ListCard>
      <Notice message={t('meter.instructions.compatibility')} />
    </MeterLayout>
  )
}
