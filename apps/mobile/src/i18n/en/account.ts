export const account = {
  headline: 'Eat well with type 2 diabetes',
  valueStatement:
    'Recipes, a weekly plan and a glucose diary you can take to your next appointment.',
  notice:
    'I understand that Steadyfork is not a medical device. I will take medical questions to a healthcare professional.',
  noticeRequired: 'Please tick the box to continue',
  sessionExpired:
    'You have been signed out. Your records are still on this phone: sign in to see them.',
  signIn: 'Sign in or sign up',
  emailTitle: 'What’s your email?',
  emailMessage: 'We’ll send you a six-digit code. There’s no password to remember.',
  emailLabel: 'Email address',
  emailPrivacy: 'Your address is all we keep to sign you in. Your diary stays on your phone.',
  sendCode: 'Send my code',
  haveCode: 'I already have a code',
  codeTitle: 'Check your email',
  codeMessage: 'We sent a code to {{email}}. It works for 10 minutes.',
  codeLabel: 'Six-digit code',
  codeHint: 'Nothing there? Look in your junk folder.',
  verify: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'New code available in {{count}} s',
  resent: 'A new code is on its way.',
}
