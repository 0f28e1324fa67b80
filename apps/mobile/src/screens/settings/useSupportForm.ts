import { zodResolver } from '@hookform/resolvers/zod'
import { emailSchema } from '@steadyfork/core'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { useAccount } from '../../providers/contexts'

/** The limit of `POST /support`. */
export const MAX_MESSAGE_LENGTH = 5000

const formSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  email: emailSchema,
})

export function useSupportForm() {
  const { account } = useAccount()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: '', email: account.email },
  })

  return {
    message: useController({ control, name: 'message' }),
    email: useController({ control, name: 'email' }),
    handleSubmit,
  }
}
