import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Row } from './Stack'

interface Props {
  secondary: ButtonProps
  primary: ButtonProps
}

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ secondary, primary }: Props) {
  return (
    <Row isWrapping align="stretch">
      <Button variant="tonal" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </Row>
  )
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } })
