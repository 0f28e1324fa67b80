import type { Meter } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Plus from 'lucide-react-native/icons/plus'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Divider } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useForgetMeter, usePairedMeters } from '../../hooks/meter/useMeters'
import type { ScreenProps } from '../../navigation/routes'
import { useConfirmation } from '../../providers/ConfirmationProvider'
import { PairedMeterCard } from './PairedMeterCard'
import { useMeterText } from './useMeterText'

function ForgetButton({ meter }: { meter: Meter }) {
  const { t } = useTranslation()
  const askConfirmation = useConfirmation()
  const forgetMeter = useForgetMeter()
  const name = useMeterText().getMeterName(meter)

  async function confirmAndForget() {
    const isConfirmed = await askConfirmation({
      title: t('meter.settings.forgetTitle', { name }),
      message: t('meter.settings.forgetMessage'),
      confirmLabel: t('meter.settings.forgetConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) forgetMeter.mutate(meter.id)
  }

  return (
    <Button
      isCompact
      variant="text"
      icon={Unlink}
      label={t('meter.settings.forget')}
      accessibilityLabel={t('meter.settings.forgetNamed', { name })}
      onPress={confirmAndForget}
    />
  )
}

export function MeterSettingsScreen({ navigation }: ScreenProps<'MeterSettings'>) {
  const { t } = useTranslation()
  const query = usePairedMeters()
  const startPairing = () => navigation.navigate('Meter', {})
  const footer = query.data?.length ? (
    <Button icon={Plus} label={t('meter.pairAnother')} onPress={startPairing} />
  ) : undefined

  return (
    <Screen header={<StackHeader title={t('meter.settings.title')} />} footer={footer}>
      <QueryState query={query} skeletonHeights={[128]}>
        {(meters) =>
          meters.length > 0 ? (
            <>
              {meters.map((meter) => (
                <PairedMeterCard
                  key={meter.id}
                  meter={meter}
                  onSync={() => navigation.navigate('Meter', { meterId: meter.id })}
                >
                  <Divider />
                  <ForgetButton meter={meter} />
                </PairedMeterCard>
              ))}
              <Notice message={t('meter.settings.hint')} />
            </>
          ) : (
            <StateView
              icon={Bluetooth}
              title={t('meter.settings.emptyTitle')}
              message={t('meter.instructions.message')}
            >
              <Button icon={Plus} label={t('meter.settings.pair')} onPress={startPairing} />
            </StateView>
          )
        }
      </QueryState>
    </Screen>
  )
}
