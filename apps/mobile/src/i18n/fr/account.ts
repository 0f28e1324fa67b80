export const account = {
  headline: 'Bien manger avec un diabète de type 2',
  valueStatement:
    'Des recettes, des menus et un carnet de glycémie à emporter à votre prochain rendez-vous.',
  notice:
    'Je comprends que Steadyfork n’est pas un dispositif médical. Je poserai mes questions médicales à un professionnel de santé.',
  noticeRequired: 'Cochez la case pour continuer',
  sessionExpired:
    'Votre session a pris fin. Vos données sont toujours sur ce téléphone : reconnectez-vous pour les retrouver.',
  signIn: 'Se connecter ou s’inscrire',
  emailTitle: 'Quelle est votre adresse e-mail ?',
  emailMessage: 'Nous vous enverrons un code à six chiffres. Aucun mot de passe à retenir.',
  emailLabel: 'Adresse e-mail',
  emailPrivacy:
    'Nous ne gardons que votre adresse pour vous connecter. Votre carnet reste sur votre téléphone.',
  sendCode: 'Recevoir mon code',
  haveCode: 'J’ai déjà un code',
  codeTitle: 'Consultez votre messagerie',
  codeMessage: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code à six chiffres',
  codeHint: 'Rien reçu ? Regardez dans vos courriers indésirables.',
  verify: 'Se connecter',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Nouveau code possible dans {{count}} s',
  resent: 'Un nouveau code est en route.',
}
