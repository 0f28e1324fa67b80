import type { AppearanceTable } from './Appearance.js'

export const PULSES: AppearanceTable = {
  'tinned chickpeas (drained)': {
    colors: [0xf0c87c, 0xd9a04e],
    form: 'chickpea',
    blendColor: 0xecd098,
  },
  'dried chickpeas': {
    colors: [0xf0c87c, 0xd9a04e],
    form: 'chickpea',
    bulk: 2.3,
    pigment: 2,
    blendColor: 0xdcc078,
  },
  'tinned black beans (drained)': {
    colors: [0x2c1c24, 0x4c3038],
    form: 'bean',
    blendColor: 0x5c4038,
  },
  'tinned kidney beans (drained)': {
    colors: [0x842420, 0xa8402c],
    form: 'bean',
    blendColor: 0x94503c,
  },
  'tinned pinto beans (drained)': { colors: [0xc48c68, 0xa4684c], form: 'bean' },
  'tinned fava beans (drained)': { colors: [0xa87848, 0x84542c], form: 'largeBean' },
  'tinned black-eyed beans (drained)': { colors: [0xf0dcb4, 0xc8a878], form: 'bean' },
  'tinned cannellini beans (drained)': { colors: [0xfaecd0, 0xecd4a8], form: 'bean' },
  'tinned haricot beans (drained)': { colors: [0xfaecd0, 0xecd4a8], form: 'bean' },
  'tinned butter beans (drained)': { colors: [0xfaeed0, 0xecd8ac], form: 'largeBean' },
  'frozen broad beans': { colors: [0x98c858, 0x74ac3c], form: 'largeBean', pigment: 1.5 },
  'frozen edamame beans': { colors: [0x9ccb48, 0x6cae32], form: 'bean', pigment: 1.5 },
  'tinned green lentils (drained)': { colors: [0xa07c40, 0x64481e], form: 'lentil' },
  'dried green lentils': { colors: [0xa07c40, 0x64481e], form: 'lentil', bulk: 2.4, pigment: 2 },
  'dried red lentils': { colors: [0xf8b450, 0xec9434], form: 'lentil', bulk: 1.8, pigment: 2.5 },
  'dried moong dal': { colors: [0xf8d060, 0xe8b038], form: 'lentil', bulk: 2, pigment: 2.5 },
  'dried chana dal': { colors: [0xf8d060, 0xe8b038], form: 'lentil', bulk: 2, pigment: 2.5 },
  'dried yellow split peas': {
    colors: [0xf8d060, 0xe8b038],
    form: 'lentil',
    bulk: 2,
    pigment: 2.5,
  },
}
