/** The recipient of the pre-filled mail that is offered when `POST /support` fails. */
export const SUPPORT_EMAIL_ADDRESS =
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL || 'support@steadyfork.example'
