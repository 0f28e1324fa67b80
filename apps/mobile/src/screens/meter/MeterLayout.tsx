import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StackHeader } from '../../components/Headers'
import { Screen } from '../../components/Screen'

/** The frame that every step of the meter screen shares. */
export function MeterLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation()
  return (
    <Screen header={<StackHeader title={t('meter.title')} />} footer={footer}>
      {children}
    </Screen>
  )
}
