import Server from 'lucide-react-native/icons/server'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useTranslation } from 'react-i18next'
import packageJson from '../../../package.json'
import { Card, ListCard } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Logo } from '../../components/Logo'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { NutritionLimits } from './NutritionLimits'

const STORAGE_LOCATIONS = [
  { location: 'phone', icon: Smartphone },
  { location: 'server', icon: Server },
] as const

const CREDITS = ['nutrition', 'typeface', 'icons'] as const

export function AboutScreen() {
  const { t } = useTranslation()

  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <Card>
        <Row isWrapping justify="space-between">
          <Logo />
          <Text variant="label" color="textSecondary">
            {t('settings.about.version', { version: packageJson.version })}
          </Text>
        </Row>
      </Card>
      <Notice icon={Stethoscope} message={t('common.medicalNotice')} />
      <SectionHeader title={t('settings.about.storageTitle')} />
      {STORAGE_LOCATIONS.map(({ location, icon }) => (
        <Card key={location}>
          <Row gap="md">
            <IconTile icon={icon} />
            <Text variant="bodyStrong">{t(`settings.about.storage.${location}.title`)}</Text>
          </Row>
          <Text color="textSecondary">{t(`settings.about.storage.${location}.text`)}</Text>
        </Card>
      ))}
      <SectionHeader title={t('settings.about.contentTitle')} />
      <Card>
        <Text color="textSecondary">{t('settings.about.authorship')}</Text>
      </Card>
      <NutritionLimits />
      <SectionHeader title={t('settings.about.creditsTitle')} />
      <ListCard>
        {CREDITS.map((credit) => (
          <ListRow
            key={credit}
            isTitleStrong
            title={t(`settings.about.credits.${credit}.title`)}
            subtitle={t(`settings.about.credits.${credit}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  )
}
