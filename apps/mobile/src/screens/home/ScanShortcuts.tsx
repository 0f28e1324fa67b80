import type { LucideIcon } from 'lucide-react-native'
import History from 'lucide-react-native/icons/history'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { SPACING } from '../../theme'

interface ShortcutProps {
  icon: LucideIcon
  label: string
  onPress: () => void
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <Text variant="labelStrong">{label}</Text>
      </Card>
    </Touchable>
  )
}

export function ScanShortcuts() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  return (
    <Row isWrapping align="stretch">
      <Shortcut
        icon={ScanBarcode}
        label={t('scanner.scanProduct')}
        onPress={() => navigation.navigate('Scanner')}
      />
      <Shortcut
        icon={History}
        label={t('scanner.history.title')}
        onPress={() => navigation.navigate('ScanHistory')}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, maxWidth: '100%' },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
})
