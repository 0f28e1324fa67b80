import { Image } from 'expo-image'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import berryBowl from '../../../assets/dishes/berry-bowl.webp'
import grainBowl from '../../../assets/dishes/grain-bowl.webp'
import lentilSoup from '../../../assets/dishes/lentil-soup.webp'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../theme'

// The texts and the button below need about this much, and the collage takes the rest.
const RESERVED_HEIGHT = 520

export function WelcomeCollage() {
  const { colors } = useTheme()
  const height = Math.min(340, Math.max(150, useWindowDimensions().height - RESERVED_HEIGHT))

  return (
    <View aria-hidden style={[styles.collage, { height }]}>
      <Image accessibilityLabel="" source={berryBowl} style={[styles.side, styles.left]} />
      <Image accessibilityLabel="" source={lentilSoup} style={[styles.side, styles.right]} />
      <View style={[styles.centreFrame, { backgroundColor: colors.surface }]}>
        <Image accessibilityLabel="" source={grainBowl} style={styles.centre} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  collage: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: -SIZES.gutter,
    marginVertical: SPACING.md,
  },
  side: {
    position: 'absolute',
    top: '4%',
    width: '44%',
    height: '66%',
    borderRadius: RADIUS.summary,
  },
  left: { left: '-11%', transform: [{ rotate: '-8deg' }] },
  right: { right: '-11%', transform: [{ rotate: '8deg' }] },
  centreFrame: {
    height: '86%',
    aspectRatio: 0.94,
    padding: 5,
    borderRadius: 32,
    boxShadow: SHADOWS.floating,
  },
  centre: { flex: 1, borderRadius: 27 },
})
