import { Column } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  message: string
}

/** The question or instruction at the top of a form step. */
export function PageIntro({ title, message }: Props) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  )
}
