import type { Random } from '../math/Random.js'
import { createBox, createEllipse } from '../math/regions.js'
import type { Shape } from '../render/Placement.js'
import { createMelt, createShapedMince } from '../shapes/bakes.js'
import { createBlueberry, createDrupeletBerry, createTaperedHalf } from '../shapes/berries.js'
import { createBreadSlice, createCracker, createFlatbreadWedge } from '../shapes/breads.js'
import { createChunk, createCube, createCurd, createFlake } from '../shapes/chunks.js'
import { createBoiledEggHalf, createWholeEgg } from '../shapes/eggs.js'
import { createFloret } from '../shapes/florets.js'
import { createFrond, createLeaf, createSprig, createWiltedLeaf } from '../shapes/leaves.js'
import { createCutlet, createDrumstick, createMeatSlice } from '../shapes/meat.js'
import { createAlmond, createChickpea, createLobedNut, createOvoid } from '../shapes/ovoids.js'
import type { Palette } from '../shapes/palette.js'
import { createFusilli, createPenne } from '../shapes/pasta.js'
import { createFillet, createMussel, createPrawn, createSkinOnFillet } from '../shapes/seafood.js'
import {
  createCitrusWedge,
  createLayeredHalf,
  createMushroomSlice,
  createSlice,
  createTomatoHalf,
} from '../shapes/slices.js'
import { createArc, createBaton, createRibbon } from '../shapes/strips.js'

interface PieceForm {
  /** Radius of a disc with about the area of one piece. */
  footprint: number
  /** Set for pieces that are laid in an overlapping row when served on their own. */
  fan?: { spacing: number; rotation: number; maxCount: number }
  createShape(palette: Palette, random: Random): Shape
}

/** Binds a shape factory to its dimensions, leaving the colours to the ingredient. */
function defineForm<const Dimensions>(
  footprint: number,
  createShape: (options: Palette & Dimensions, random: Random) => Shape,
  dimensions: Dimensions,
): PieceForm {
  return {
    footprint,
    createShape: (palette, random) => createShape({ ...palette, ...dimensions }, random),
  }
}

const SPEAR_FAN = { spacing: 20, rotation: Math.PI / 2, maxCount: 8 }
const CRESCENT_FAN = { spacing: 25, rotation: Math.PI, maxCount: 7 }
const CUCUMBER_SEED = 0xf3f8d8
const DARK_SEED = 0x3a2c18
const WHOLE_TOMATO_PROBABILITY = 0.25

function createCherryTomato(palette: Palette, random: Random): Shape {
  return random.getBoolean(WHOLE_TOMATO_PROBABILITY)
    ? createOvoid({ ...palette, length: 28, width: 25, gloss: 1, roughness: 0.012 }, random)
    : createTomatoHalf({ ...palette, radius: 29 }, random)
}

const PIECE_FORMS = {
  seed: defineForm(3, createOvoid, { length: 3.8, width: 2.2, taper: 0.3 }),
  kernel: defineForm(8, createOvoid, { length: 11, width: 6, thickness: 3.5, taper: 0.3 }),
  aril: defineForm(8, createOvoid, { length: 9.5, width: 7.5, taper: 0.25, gloss: 0.95 }),
  flake: defineForm(11, createOvoid, {
    length: 15,
    width: 9,
    thickness: 2,
    taper: 0.2,
    gloss: 0.2,
    roughness: 0.12,
  }),
  smallGrain: defineForm(4.2, createOvoid, { length: 4.6, width: 4, gloss: 0.35 }),
  longGrain: defineForm(5.2, createOvoid, { length: 10, width: 3.2, thickness: 2.4, gloss: 0.3 }),
  plumpGrain: defineForm(6.2, createOvoid, { length: 8.6, width: 4.8, gloss: 0.45 }),
  lentil: defineForm(8.5, createOvoid, { length: 9, width: 8.2, thickness: 4.5, gloss: 0.6 }),
  pea: defineForm(10, createOvoid, { length: 10.5, gloss: 0.65, roughness: 0.02 }),
  bean: defineForm(14, createOvoid, { length: 18, width: 10.5, bend: 0.35, gloss: 0.7 }),
  largeBean: defineForm(19, createOvoid, {
    length: 24,
    width: 15,
    thickness: 10,
    bend: 0.3,
    gloss: 0.6,
  }),
  olive: defineForm(20, createOvoid, { length: 22, width: 17, gloss: 0.9, roughness: 0.03 }),
  nut: defineForm(13, createOvoid, { length: 14, width: 11, gloss: 0.35, roughness: 0.1 }),
  halfGlobe: defineForm(34, createOvoid, {
    length: 38,
    width: 30,
    thickness: 22,
    gloss: 0.5,
    roughness: 0.07,
  }),
  driedFruit: defineForm(29, createOvoid, { length: 42, width: 21, gloss: 0.75, roughness: 0.3 }),
  chickpea: { footprint: 14, createShape: createChickpea },
  almond: { footprint: 17, createShape: createAlmond },
  lobedNut: { footprint: 22, createShape: createLobedNut },
  cashew: defineForm(16, createOvoid, { length: 21, width: 9, bend: 1.1, gloss: 0.35 }),
  blueberry: { footprint: 18, createShape: createBlueberry },
  drupeletBerry: { footprint: 24, createShape: createDrupeletBerry },
  taperedHalf: { footprint: 37, createShape: createTaperedHalf },

  speck: defineForm(3, createCurd, { radius: 3, gloss: 0.2 }),
  crumb: defineForm(8, createCurd, { radius: 8, gloss: 0.2 }),
  crumble: defineForm(15, createCurd, { radius: 15, gloss: 0.25 }),
  mince: defineForm(13, createCurd, { radius: 13, gloss: 0.6 }),
  curd: defineForm(27, createCurd, { radius: 27, gloss: 0.55 }),
  melt: { footprint: 27, createShape: createMelt },
  fineDice: defineForm(11, createCube, { length: 12, width: 8, roughness: 0.6, gloss: 0.7 }),
  dice: defineForm(17, createCube, { length: 16, width: 14, roughness: 0.7, gloss: 0.65 }),
  cube: defineForm(27, createCube, { length: 26, width: 22 }),
  searedCube: defineForm(29, createCube, { length: 26, gloss: 0.68, isSeared: true }),
  chunk: defineForm(33, createChunk, { length: 36, width: 26, searing: 0.85 }),
  paleChunk: defineForm(33, createChunk, { length: 37, width: 26, searing: 0.2 }),
  softChunk: defineForm(21, createChunk, { length: 23, width: 17, searing: 0 }),
  meatStrip: defineForm(29, createChunk, { length: 50, width: 15, searing: 0.8 }),
  pulledMeat: defineForm(23, createChunk, { length: 42, width: 11, searing: 0.25 }),
  fishFlake: { footprint: 27, createShape: createFlake },
  ribbon: { footprint: 38, createShape: createRibbon },

  coin: defineForm(24, createSlice, { radius: 25, skinWidth: 2 }),
  slice: defineForm(34, createSlice, { radius: 35, thickness: 9 }),
  largeSlice: defineForm(45, createSlice, { radius: 47, thickness: 10, skinWidth: 4 }),
  cucumberSlice: defineForm(36, createSlice, { radius: 37, seedColor: CUCUMBER_SEED }),
  seededSlice: defineForm(35, createSlice, { radius: 36, seedColor: DARK_SEED, thickness: 9 }),
  smallRing: defineForm(10, createSlice, {
    radius: 10.5,
    holeRatio: 0.45,
    skinWidth: 1.6,
    thickness: 5,
  }),
  ring: defineForm(24, createSlice, { radius: 27, holeRatio: 0.62, skinWidth: 1.6, thickness: 9 }),
  cherryTomato: { footprint: 28, createShape: createCherryTomato },
  tomatoSlice: defineForm(38, createTomatoHalf, { radius: 40 }),
  citrusWedge: defineForm(42, createCitrusWedge, { radius: 60 }),
  mushroomSlice: { footprint: 28, createShape: createMushroomSlice },
  layeredHalf: { footprint: 31, createShape: createLayeredHalf },
  floret: { footprint: 37, createShape: createFloret },

  leaf: defineForm(40, createLeaf, { length: 54, width: 30 }),
  notchedLeaf: defineForm(30, createLeaf, { length: 58, width: 19, notchDepth: 0.55 }),
  ruffledLeaf: defineForm(54, createLeaf, { length: 70, width: 45, ruffle: 0.13 }),
  wiltedLeaf: { footprint: 28, createShape: createWiltedLeaf },
  herbLeaf: defineForm(22, createLeaf, { length: 29, width: 17, gloss: 0.55 }),
  sprig: { footprint: 18, createShape: createSprig },
  frond: { footprint: 19, createShape: createFrond },
  snippet: defineForm(8, createBaton, { length: 11, width: 2.4, ends: 'cut' }),

  strip: defineForm(26, createArc, {
    radius: 85,
    halfAngle: 0.58,
    width: 10,
    profile: 'strip',
    gloss: 0.9,
  }),
  shred: defineForm(15, createArc, {
    radius: 110,
    halfAngle: 0.38,
    width: 4.2,
    profile: 'strip',
    gloss: 0.55,
  }),
  fineShred: defineForm(8, createArc, {
    radius: 60,
    halfAngle: 0.27,
    width: 2.8,
    profile: 'strip',
    gloss: 0.25,
  }),
  halfRing: defineForm(20, createArc, { radius: 38, halfAngle: 1.3, width: 4.8, profile: 'strip' }),
  wedge: defineForm(30, createArc, {
    radius: 52,
    halfAngle: 1,
    width: 18,
    profile: 'crescent',
    skinStart: 0.5,
  }),
  crescent: {
    ...defineForm(40, createArc, {
      radius: 80,
      halfAngle: 1,
      width: 19,
      profile: 'crescent',
      skinStart: 0.5,
      gloss: 0.48,
    }),
    fan: CRESCENT_FAN,
  },
  baton: {
    ...defineForm(34, createBaton, { length: 74, width: 12, ends: 'cut' }),
    fan: { ...SPEAR_FAN, spacing: 25 },
  },
  spear: {
    ...defineForm(40, createBaton, { length: 118, width: 9.5, ends: 'spear' }),
    fan: SPEAR_FAN,
  },
  spearTip: defineForm(25, createBaton, { length: 52, width: 9, ends: 'spear' }),
  longPod: {
    ...defineForm(30, createBaton, { length: 96, width: 8, ends: 'tapered' }),
    fan: { ...SPEAR_FAN, spacing: 14, maxCount: 11 },
  },
  pod: defineForm(22, createBaton, { length: 48, width: 8.5, ends: 'tapered' }),
  flatPod: defineForm(29, createBaton, { length: 52, width: 16, ends: 'tapered' }),

  shortPasta: { footprint: 23, createShape: createPenne },
  twistedPasta: { footprint: 22, createShape: createFusilli },
  pastaRibbon: defineForm(36, createArc, {
    radius: 80,
    halfAngle: 0.85,
    width: 15,
    profile: 'strip',
  }),
  breadSlice: { footprint: 140, createShape: createBreadSlice },
  flatbread: {
    footprint: 60,
    createShape: createFlatbreadWedge,
    fan: { spacing: 46, rotation: Math.PI / 2, maxCount: 5 },
  },
  roundCracker: {
    footprint: 66,
    createShape: (palette, random) => createCracker(palette, createEllipse(66), random),
  },
  crispbread: {
    footprint: 72,
    createShape: (palette, random) => createCracker(palette, createBox(88, 48, 6), random),
  },

  carvedMeat: {
    footprint: 48,
    createShape: createMeatSlice,
    fan: { spacing: 38, rotation: 0, maxCount: 7 },
  },
  grilledCutlet: defineForm(100, createCutlet, { length: 140, width: 76, hasGrillMarks: true }),
  thigh: defineForm(72, createCutlet, { length: 84, width: 62, hasGrillMarks: false }),
  slab: defineForm(52, createCube, { length: 62, width: 34, gloss: 0.68, isSeared: true }),
  meatball: defineForm(42, createShapedMince, { length: 42, width: 40 }),
  sausage: defineForm(61, createShapedMince, { length: 112, width: 27 }),
  patty: defineForm(76, createShapedMince, { length: 84, width: 72 }),
  drumstick: { footprint: 68, createShape: createDrumstick },
  fillet: { footprint: 108, createShape: createFillet },
  skinOnFillet: { footprint: 78, createShape: createSkinOnFillet },
  prawn: { footprint: 40, createShape: createPrawn },
  mussel: { footprint: 40, createShape: createMussel },
  boiledEgg: { footprint: 52, createShape: createBoiledEggHalf },
  friedEgg: { footprint: 82, createShape: (_palette, random) => createWholeEgg('fried', random) },
  poachedEgg: {
    footprint: 66,
    createShape: (_palette, random) => createWholeEgg('poached', random),
  },
  bakedEgg: { footprint: 80, createShape: (_palette, random) => createWholeEgg('baked', random) },
} satisfies Record<string, PieceForm>

export type FormName = keyof typeof PIECE_FORMS

export function getPieceForm(name: FormName): PieceForm {
  return PIECE_FORMS[name]
}
