import type { CalendarDate } from '@steadyfork/core'
import { useQuery } from '@tanstack/react-query'
import { getPhoneDate } from '../../i18n/phoneTime'
import { useAccount } from '../../providers/contexts'
import { findLastBackupTime } from '../../storage/lastBackupRepository'
import { QUERY_KEYS } from '../queryKeys'

export function useLastBackupDate() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.backup, 'lastDate'],
    async queryFn(): Promise<CalendarDate | null> {
      const createdAt = await findLastBackupTime(database)
      return createdAt && getPhoneDate(new Date(createdAt))
    },
  })
}
