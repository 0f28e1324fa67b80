import type { AppearanceTable } from './Appearance.js'

export const FRUITS: AppearanceTable = {
  apple: {
    colors: [0xf8dc90, 0xfdf0c0, 0xcf2a26],
    form: 'wedge',
    wholeForm: 'crescent',
    pigment: 0.6,
  },
  pear: {
    colors: [0xf6e8b0, 0xfdf6d8, 0xa8b440],
    form: 'wedge',
    wholeForm: 'crescent',
    pigment: 0.6,
  },
  peach: { colors: [0xfcb440, 0xfdd070, 0xdc4828], form: 'wedge', wholeForm: 'crescent' },
  apricot: { colors: [0xfaa434, 0xfcc058, 0xf08020], form: 'wedge' },
  plum: { colors: [0xf0983c, 0xf8c060, 0x741c40], form: 'wedge', blendColor: 0xb43c54, pigment: 2 },
  mango: {
    colors: [0xfdb820, 0xfed048, 0xfca818],
    form: 'cube',
    wholeForm: 'crescent',
    pigment: 2,
  },
  melon: { colors: [0xfcb468, 0xfdc888, 0xb4cc74], form: 'cube', wholeForm: 'crescent' },
  watermelon: { colors: [0xf4485c, 0xfa7078], form: 'cube' },
  pineapple: { colors: [0xfcdc54, 0xf8c834], form: 'cube' },
  banana: { colors: [0xfbeab4, 0xefd290, 0xf0d68e], form: 'slice', pigment: 0.7 },
  'kiwi fruit': { colors: [0x8cc030, 0xdcec9c, 0x6c9c28], form: 'seededSlice' },
  fig: { colors: [0xe8d0a0, 0xb03040, 0x4c2448], form: 'taperedHalf' },
  strawberries: {
    colors: [0xe01e2c, 0xf8503e, 0xd81828],
    form: 'taperedHalf',
    pigment: 2,
    blendColor: 0xec4c64,
  },
  raspberries: {
    colors: [0xd81e44, 0xee3a58, 0x7d0a22],
    form: 'drupeletBerry',
    pigment: 2.5,
    blendColor: 0xdc2c5c,
  },
  'frozen raspberries': {
    colors: [0xd81e44, 0xee3a58, 0x7d0a22],
    form: 'drupeletBerry',
    pigment: 2.5,
    blendColor: 0xdc2c5c,
  },
  blackberries: {
    colors: [0x2c1430, 0x48204c, 0x120818],
    form: 'drupeletBerry',
    pigment: 2.5,
    blendColor: 0x702060,
  },
  'frozen mixed berries': {
    colors: [0x8c1440, 0xc41c48, 0x3c0820],
    form: 'drupeletBerry',
    pigment: 2.5,
    blendColor: 0x982464,
  },
  blueberries: {
    colors: [0x232a52, 0x35447c],
    form: 'blueberry',
    pigment: 2.2,
    blendColor: 0x683888,
  },
  cherries: { colors: [0x8c0c24, 0xb41830], form: 'olive', pigment: 2.5, blendColor: 0xa81c44 },
  'frozen cherries': {
    colors: [0x8c0c24, 0xb41830],
    form: 'olive',
    pigment: 2.5,
    blendColor: 0xa81c44,
  },
  grapes: { colors: [0x782c58, 0xa04468], form: 'olive' },
  orange: { colors: [0xfca020, 0xfdb840, 0xf88410], form: 'citrusWedge', pigment: 0.6 },
  clementine: { colors: [0xfca020, 0xfdb840, 0xf88410], form: 'citrusWedge', pigment: 0.6 },
  grapefruit: { colors: [0xf86c5c, 0xfa9078, 0xfcb058], form: 'citrusWedge' },
  rhubarb: { colors: [0xec7c84, 0xf4b0a0, 0xd02c50], form: 'dice', pigment: 1.5 },
}

export const CITRUS: AppearanceTable = {
  lemon: { colors: [0xf9df58, 0xfbe880, 0xf8c812], form: 'citrusWedge', pigment: 0.1 },
  lime: { colors: [0xc2dc62, 0xd4e884, 0x4d9a22], form: 'citrusWedge', pigment: 0.1 },
}
