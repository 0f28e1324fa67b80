import { getEntryTitle, type PlanEntry, type RecipesById } from '@steadyfork/core'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '../../components/Sheet'
import { describePosition } from '../../i18n/planText'
import { useLocale } from '../../providers/LocaleProvider'
import { MealMenu } from './MealMenu'
import { MoveForm } from './MoveForm'
import { SwapOptions } from './SwapOptions'

interface Props {
  entry: PlanEntry
  recipesById: RecipesById
  /** Must be stable. It also runs when the sheet unmounts because its entry has left the week. */
  onClose: () => void
}

export function MealSheet({ entry, recipesById, onClose }: Props) {
  const { t } = useTranslation()
  const locale = useLocale()
  const [view, setView] = useState<'menu' | 'swap' | 'move'>('menu')
  const titles = {
    menu: getEntryTitle(entry, recipesById),
    swap: t('plan.swapTitle'),
    move: t('plan.moveTitle'),
  }

  useEffect(() => onClose, [onClose])

  return (
    <Sheet title={titles[view]} subtitle={describePosition(t, locale, entry)} onClose={onClose}>
      {view === 'menu' && (
        <MealMenu
          entry={entry}
          recipesById={recipesById}
          onSwap={() => setView('swap')}
          onMove={() => setView('move')}
          onClose={onClose}
        />
      )}
      {view === 'swap' && <SwapOptions entry={entry} onDone={onClose} />}
      {view === 'move' && <MoveForm entry={entry} onDone={onClose} />}
    </Sheet>
  )
}
