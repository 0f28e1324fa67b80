import { DIET_STYLES } from '@steadyfork/core'
import Ban from 'lucide-react-native/icons/ban'
import Carrot from 'lucide-react-native/icons/carrot'
import Fish from 'lucide-react-native/icons/fish'
import Utensils from 'lucide-react-native/icons/utensils'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { SectionHeader } from '../../components/SectionHeader'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useTheme } from '../../providers/ThemeProvider'
import { SPACING } from '../../theme'
import { usePreferenceField } from './usePreferencesForm'

const ICONS = { none: Utensils, vegetarian: Carrot, pescatarian: Fish, no_pork: Ban }

export function DietStyleCards() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isCramped = useIsCrampedLayout()
  const [selected, setSelected] = usePreferenceField('dietStyle')

  return (
    <>
      <SectionHeader title={t('profile.dietStyle')} />
      <Row isWrapping align="stretch" role="radiogroup" aria-label={t('profile.dietStyle')}>
        {DIET_STYLES.map((dietStyle) => (
          <Touchable
            key={dietStyle}
            role="radio"
            aria-checked={dietStyle === selected}
            onPress={() => setSelected(dietStyle)}
            style={[styles.option, { flexBasis: isCramped ? '100%' : '40%' }]}
          >
            <Card
              style={[
                styles.card,
                { borderColor: dietStyle === selected ? colors.primary : colors.surface },
              ]}
            >
              <IconTile icon={ICONS[dietStyle]} size={36} />
              <Text variant="labelStrong">{t(`profile.dietStyles.${dietStyle}`)}</Text>
            </Card>
          </Touchable>
        ))}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    padding: 9,
    borderWidth: 2,
  },
})
