import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="polite">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  )
}
