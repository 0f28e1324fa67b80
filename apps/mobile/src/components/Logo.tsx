import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import icon from '../../assets/icon.png'
import { Row } from './Stack'
import { Text } from './Text'

export function Logo() {
  return (
    <Row gap="md">
      <Image accessibilityLabel="" source={icon} style={styles.icon} />
      <Text variant="heading">Steadyfork</Text>
    </Row>
  )
}

const styles = StyleSheet.create({ icon: { width: 38, height: 38, borderRadius: 11 } })
