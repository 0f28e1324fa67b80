import type { Language } from '../language.js'
import type { Mail } from '../mail/mailer.js'
import { CODE_LIFETIME_MINUTES } from './codeRepository.js'

const TEXTS = {
  en: {
    subject: 'is your Steadyfork code',
    heading: 'Your sign-in code',
    instruction: `Type this code in the Steadyfork app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    footer:
      'If you did not ask for it, you can ignore this email. We will never ask you for the code.',
  },
  fr: {
    subject: 'est votre code Steadyfork',
    heading: 'Votre code de connexion',
    instruction: `Saisissez ce code dans l’application Steadyfork. Il est valable une seule fois, pendant ${CODE_LIFETIME_MINUTES} minutes.`,
    footer:
      'Si vous ne l’avez pas demandé, ignorez cet e-mail. Nous ne vous demanderons jamais ce code.',
  },
}

export function buildSignInMail(to: string, code: string, language: Language): Mail {
  const { subject, heading, instruction, footer } = TEXTS[language]
  return {
    to,
    subject: `${code} ${subject}`,
    text: [heading, code, instruction, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head><meta name="viewport" content="width=device-width"><title>${heading}</title></head>
<body style="margin:0;padding:24px;background:#F6F8F3;color:#12261E;font:17px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:20px">
    <p style="margin:0;color:#1B7352;font-weight:700">Steadyfork</p>
    <h1 style="margin:8px 0;font-size:26px">${heading}</h1>
    <p>${instruction}</p>
    <p style="padding:16px;background:#E3F3EA;border-radius:16px;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
    <p style="margin:0;color:#53665D;font-size:14px">${footer}</p>
  </div>
</body>
</html>`,
  }
}
