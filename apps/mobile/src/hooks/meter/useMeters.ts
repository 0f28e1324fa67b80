import { useQuery } from '@tanstack/react-query'
import { useAccount } from '../../providers/contexts'
import { deleteMeter, listMeters } from '../../storage/meterRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'

export function usePairedMeters() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.meters, 'paired'],
    queryFn: () => listMeters(database),
  })
}

export function useForgetMeter() {
  return useLocalMutation({ changedScopes: ['meters'], write: deleteMeter })
}
