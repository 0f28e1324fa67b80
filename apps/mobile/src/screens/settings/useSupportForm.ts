import { zodResolver } from '@hookform/resolvers/zod'
import { emailSchema } from '@steadyfork/core'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { useAccount } from '../../providers/contexts'

/** The limit of `POST /support`. */
export const MAX_MESSAGE_LENGTH = 5000

const formSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  email: emailSchema,
})

export type SupportFormValues = z.infer<typeof formSchema>

export function useSupportForm() {
  const { account } = useAccount()
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: '', email: account.email },
  })
}
