import type { StoredProduct } from './schemas.js'

const KJ_PER_KCAL = 4.184

type Energy = Pick<StoredProduct, 'energyKj' | 'kcal'>

export function getEnergyKj({ energyKj, kcal }: Energy): number | null {
  return energyKj ?? (kcal === null ? null : kcal * KJ_PER_KCAL)
}

export function getEnergyKcal({ energyKj, kcal }: Energy): number | null {
  return kcal ?? (energyKj === null ? null : Math.round(energyKj / KJ_PER_KCAL))
}
