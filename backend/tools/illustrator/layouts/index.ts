import type { LayoutName } from '../dish/Dish.js'
import type { Layout } from '../scene/serveware.js'
import { drawBarsLayout } from './bars.js'
import { drawBitesLayout } from './bites.js'
import { drawDipLayout } from './dip.js'
import { drawFlatbreadLayout } from './flatbread.js'
import { drawGrainBowlLayout } from './grainBowl.js'
import { drawGratinLayout } from './gratin.js'
import { drawLettuceCupsLayout } from './lettuceCups.js'
import { drawMeatballsLayout } from './meatballs.js'
import { drawMuffinsLayout } from './muffins.js'
import { drawNibblesLayout } from './nibbles.js'
import { drawOmeletteLayout } from './omelette.js'
import { drawPancakesLayout } from './pancakes.js'
import { drawPastaLayout } from './pasta.js'
import { drawPattiesLayout } from './patties.js'
import { drawPilafLayout } from './pilaf.js'
import { drawPlateLayout } from './plate.js'
import { drawPorridgeLayout } from './porridge.js'
import { drawSaladLayout } from './salad.js'
import { drawSandwichLayout } from './sandwich.js'
import { drawScrambleLayout } from './scramble.js'
import { drawSkewersLayout } from './skewers.js'
import { drawSkilletEggsLayout } from './skilletEggs.js'
import { drawSmoothieLayout } from './smoothie.js'
import { drawSnackPlateLayout } from './snackPlate.js'
import { drawSoupLayout } from './soup.js'
import { drawStewLayout } from './stew.js'
import { drawStirFryLayout } from './stirFry.js'
import { drawStuffedLayout } from './stuffed.js'
import { drawTacosLayout } from './tacos.js'
import { drawToastLayout } from './toast.js'
import { drawTraybakeLayout } from './traybake.js'
import { drawWrapLayout } from './wrap.js'
import { drawYogurtBowlLayout } from './yogurtBowl.js'

export const LAYOUTS: Readonly<Record<LayoutName, Layout>> = {
  plate: drawPlateLayout,
  grain_bowl: drawGrainBowlLayout,
  salad: drawSaladLayout,
  soup: drawSoupLayout,
  stew: drawStewLayout,
  stir_fry: drawStirFryLayout,
  noodles: drawPastaLayout,
  pasta: drawPastaLayout,
  pilaf: drawPilafLayout,
  traybake: drawTraybakeLayout,
  gratin: drawGratinLayout,
  stuffed: drawStuffedLayout,
  patties: drawPattiesLayout,
  meatballs: drawMeatballsLayout,
  skewers: drawSkewersLayout,
  skillet_eggs: drawSkilletEggsLayout,
  omelette: drawOmeletteLayout,
  scramble: drawScrambleLayout,
  toast: drawToastLayout,
  sandwich: drawSandwichLayout,
  wrap: drawWrapLayout,
  tacos: drawTacosLayout,
  lettuce_cups: drawLettuceCupsLayout,
  flatbread: drawFlatbreadLayout,
  pancakes: drawPancakesLayout,
  muffins: drawMuffinsLayout,
  porridge: drawPorridgeLayout,
  yogurt_bowl: drawYogurtBowlLayout,
  smoothie: drawSmoothieLayout,
  dip: drawDipLayout,
  bites: drawBitesLayout,
  bars: drawBarsLayout,
  nibbles: drawNibblesLayout,
  snack_plate: drawSnackPlateLayout,
}
