import { Image } from 'expo-image'
import Utensils from 'lucide-react-native/icons/utensils'
import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { Icon } from './Icon'

interface Props {
  /** Omitted for a free-text meal. */
  imageUrl?: string
  style: StyleProp<ViewStyle>
}

/** Shows a tinted placeholder until the image loads, and when it cannot. */
export function RecipeImage({ imageUrl, style }: Props) {
  const { colors } = useTheme()
  const [failedUrl, setFailedUrl] = useState<string>()

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }, style]}>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          accessibilityLabel=""
          source={imageUrl}
          recyclingKey={imageUrl}
          cachePolicy="memory-disk"
          transition={120}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={Utensils} size={24} color="primary" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
