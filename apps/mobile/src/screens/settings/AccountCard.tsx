import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { SummaryCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useAccount, useProfile } from '../../providers/contexts'

export function AccountCard() {
  const { t } = useTranslation()
  const { firstName } = useProfile()
  const { email } = useAccount().account
  const isCramped = useIsCrampedLayout()

  return (
    <SummaryCard>
      <Row gap="md">
        {!isCramped && <IconTile icon={UserRound} size={52} />}
        <Column isFlexible>
          <Text variant="subtitle" color="onSummary">
            {firstName || t('settings.yourAccount')}
          </Text>
          <Text variant="label" color="onSummarySecondary">
            {email}
          </Text>
        </Column>
      </Row>
    </SummaryCard>
  )
}
