import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { Icon } from './Icon'

/** The box of a checkbox. The row around it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme()
  const fill = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline }
  return (
    <View style={[styles.box, fill]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={3} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 9,
  },
})
