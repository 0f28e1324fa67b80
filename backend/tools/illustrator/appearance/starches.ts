import type { AppearanceTable } from './Appearance.js'

export const STARCH_PIECES: AppearanceTable = {
  potatoes: { colors: [0xf8e0a0, 0xecc470], form: 'cube', blendColor: 0xfaecc0 },
  'new potatoes': { colors: [0xf4d890, 0xd8a858], form: 'halfGlobe', blendColor: 0xfaecc0 },
  'sweet potatoes': {
    colors: [0xf8902c, 0xec7418, 0xa84c30],
    form: 'cube',
    wholeForm: 'wedge',
    pigment: 1.6,
  },
  plantain: { colors: [0xf8cc58, 0xe8a030, 0xc87820], form: 'slice' },
  'wholewheat penne': { colors: [0xe8c07c, 0xc08c44], form: 'shortPasta', bulk: 2.3 },
  'wholewheat lasagne sheets': { colors: [0xe8c47c, 0xe0b468], form: 'pastaRibbon', bulk: 2.3 },
  'popcorn kernels': { colors: [0xfff8e4, 0xf6d890], form: 'curd', bulk: 9 },
}

export const GRAINS: AppearanceTable = {
  'brown basmati rice': { colors: [0xfcf0d6, 0xe6c694], form: 'longGrain', bulk: 2.7 },
  'short-grain brown rice': { colors: [0xfaecd0, 0xe4c490], form: 'plumpGrain', bulk: 2.7 },
  'wild rice': { colors: [0x6c4428, 0x34200f], form: 'longGrain', bulk: 2.7 },
  quinoa: { colors: [0xf9e8be, 0xd0a05c], form: 'smallGrain', bulk: 2.7 },
  millet: { colors: [0xfae8ac, 0xe8c878], form: 'smallGrain', bulk: 2.7 },
  'wholewheat couscous': { colors: [0xf4dca4, 0xdcb470], form: 'smallGrain', bulk: 2.5 },
  'bulgur wheat': { colors: [0xe8c888, 0xc89c54], form: 'smallGrain', bulk: 2.7 },
  buckwheat: { colors: [0xc89c6c, 0x9c6c40], form: 'smallGrain', bulk: 2.5, blendColor: 0xd0b088 },
  freekeh: { colors: [0xc4b070, 0x988444], form: 'plumpGrain', bulk: 2.6 },
  'pearl barley': { colors: [0xf4e2bc, 0xd8b880], form: 'plumpGrain', bulk: 2.8 },
  'pearled spelt': { colors: [0xdcb47c, 0xb8884c], form: 'plumpGrain', bulk: 2.5 },
  'wholewheat orzo': { colors: [0xecc888, 0xd0a05c], form: 'plumpGrain', bulk: 2.3 },
  'porridge oats': {
    colors: [0xecd4a0, 0xcc9c54],
    form: 'flake',
    bulk: 1.6,
    pigment: 2,
    blendColor: 0xe8d2a4,
  },
  'gluten-free oats': {
    colors: [0xecd4a0, 0xcc9c54],
    form: 'flake',
    bulk: 1.6,
    pigment: 2,
    blendColor: 0xe8d2a4,
  },
}

export const NOODLES: AppearanceTable = {
  'wholewheat spaghetti': { colors: [0xe2b468, 0xeec880], form: 'shred', bulk: 2.4 },
  'wholewheat noodles': { colors: [0xe2b468, 0xeec880], form: 'shred', bulk: 2.4 },
  'soba noodles': { colors: [0xb89c78, 0xccb490], form: 'shred', bulk: 2.5 },
  'brown rice noodles': { colors: [0xe8cc98, 0xf4e0b4], form: 'shred', bulk: 2.5 },
}

export const BREADS: AppearanceTable = {
  'slice of wholemeal bread': { colors: [0xdfb677, 0xb56c28, 0x74390f], form: 'breadSlice' },
  'slice of rye bread': { colors: [0xa87848, 0x80502a, 0x4c2a12], form: 'breadSlice' },
  'wholemeal pitta': { colors: [0xe8c894, 0xc88c44, 0x94541c], form: 'flatbread' },
  'wholemeal tortilla': { colors: [0xeacfa0, 0xcc9854, 0x8c501c], form: 'flatbread' },
  'wholemeal chapati': { colors: [0xeacfa0, 0xcc9854, 0x8c501c], form: 'flatbread' },
  'corn tortilla': { colors: [0xf6dc90, 0xe0ac4c, 0xa86420], form: 'flatbread' },
  'rice paper wrapper': { colors: [0xf4f2e0, 0xdce8c0, 0xf0c8a0], form: 'flatbread' },
  'rye crispbread': { colors: [0xc8a06c, 0x906234], form: 'crispbread' },
  oatcake: { colors: [0xe4c890, 0xbc9050], form: 'roundCracker' },
  'brown rice cake': { colors: [0xf8ecd0, 0xdcbc84], form: 'roundCracker' },
}

export const FLOURS: AppearanceTable = {
  'wholemeal flour': { colors: [0xe0bc80], pigment: 1.6 },
  'wholemeal breadcrumbs': { colors: [0xe0bc80], pigment: 1.6 },

  'rye flour': { colors: [0xb89064], pigment: 1.6 },
  'teff flour': { colors: [0xb89064], pigment: 1.6 },
  'buckwheat flour': { colors: [0xc4a47c], pigment: 1.6 },
  'gram flour': { colors: [0xf2cc6c], pigment: 1.8 },
  'masa harina': { colors: [0xf8d868], pigment: 2.2 },
  polenta: { colors: [0xf8d868], pigment: 2.2 },
  'oat bran': { colors: [0xe4cca0], pigment: 1.6 },
  'ground almonds': { colors: [0xf2dcac], pigment: 1.4 },
  'ground flaxseed': { colors: [0xb88c54], pigment: 1.4 },
  cornflour: { colors: [0xfffaf0], pigment: 0.1 },
}
