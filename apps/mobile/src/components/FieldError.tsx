import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'

export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return (
    <Row role="alert" aria-live="polite">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  )
}
