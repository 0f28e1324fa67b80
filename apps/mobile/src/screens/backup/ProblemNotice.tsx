import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Notice } from '../../components/Notice'

interface Props {
  title?: string
  message: string
}

/** Shows and announces a failure that has a text of its own, unlike ErrorNotice. */
export function ProblemNotice({ title, message }: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message)
  }, [title, message])

  return <Notice tone="danger" icon={CircleAlert} title={title} message={message} />
}
