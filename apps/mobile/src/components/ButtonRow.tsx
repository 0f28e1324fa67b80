import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Row } from './Stack'
import { useIsNarrowScreen } from './useIsNarrowScreen'

interface Props {
  secondary: ButtonProps
  primary: ButtonProps
}

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ secondary, primary }: Props) {
  // The labels need the width that the icons would take.
  const overrides = useIsNarrowScreen() && { icon: undefined }
  return (
    <Row isWrapping align="stretch">
      <Button variant="tonal" {...secondary} {...overrides} style={styles.secondary} />
      <Button {...primary} {...overrides} style={styles.primary} />
    </Row>
  )
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } })
