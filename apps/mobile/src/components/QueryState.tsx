import type { UseQueryResult } from '@tanstack/react-query'
import FileWarning from 'lucide-react-native/icons/file-exclamation-point'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Skeleton } from './Skeleton'
import { StateView } from './StateView'

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown }
  skeletonHeights?: number[]
  children: (data: Data) => ReactNode
}

/** Renders a local query's data, or its loading or error state. */
export function QueryState<Data>({
  query,
  skeletonHeights = [72, 160, 160],
  children,
}: Props<Data>) {
  const { t } = useTranslation()
  if (query.isError) {
    return (
      <StateView icon={FileWarning} title={t('errors.readTitle')} message={t('errors.readMessage')}>
        <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={() => query.refetch()} />
      </StateView>
    )
  }
  return query.data === undefined ? <Skeleton heights={skeletonHeights} /> : children(query.data)
}
