import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { BackButton, HeaderRow } from '../../components/Headers'
import { ProgressBar } from '../../components/ProgressBar'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'

const STEPS = [1, 2, 3]

export function StepHeader({ step }: { step: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <HeaderRow>
      {navigation.canGoBack() && <BackButton />}
      <Row isFlexible>
        {STEPS.map((barStep) => (
          <Column key={barStep} isFlexible>
            <ProgressBar fraction={barStep <= step ? 1 : 0} />
          </Column>
        ))}
      </Row>
      <Text variant="label" color="textSecondary">
        {t('profile.stepCount', { step, total: STEPS.length })}
      </Text>
    </HeaderRow>
  )
}
