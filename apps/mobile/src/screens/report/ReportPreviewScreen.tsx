import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { usePdfDocument, useSharePdf } from '../../hooks/report/useReport'
import type { ScreenProps } from '../../navigation/routes'
import { useAdapters } from '../../providers/contexts'

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { t } = useTranslation()
  const { HtmlPreview } = useAdapters()
  const pdf = usePdfDocument(route.params)
  const sharePdf = useSharePdf()

  const footer = (
    <Button
      icon={Share}
      label={t('report.sharePdf')}
      isDisabled={!pdf.isSuccess}
      isLoading={sharePdf.isPending}
      onPress={() => pdf.data && sharePdf.mutate(pdf.data)}
    />
  )

  return (
    <Screen
      header={<StackHeader title={t('report.preview')} />}
      footer={footer}
      isScrollable={!pdf.isSuccess}
    >
      <QueryState query={pdf} skeletonHeights={[420]}>
        {({ html }) => <HtmlPreview html={html} label={t('report.preview')} />}
      </QueryState>
    </Screen>
  )
}
