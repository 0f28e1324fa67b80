export const settings = {
  title: 'Réglages',
  yourAccount: 'Votre compte',
  groups: {
    display: 'Affichage',
    help: 'Aide',
    account: 'Compte et données',
  },
  profile: 'Profil',
  profileSummary: 'Prénom, alimentation et foyer',
  glucose: 'Unités et plage cible',
  glucoseSummary: '{{low}}–{{high}} {{unit}}',
  hba1cUnit: 'Unité d’HbA1c',
  unitHint: 'Changer d’unité convertit l’affichage de vos mesures. Aucune n’est modifiée.',
  saved: 'Réglages enregistrés',
  meters: 'Lecteurs associés',
  language: 'Langue',
  languageHint: 'Les recettes sont en anglais, quelle que soit la langue choisie.',
  languages: {
    system: 'Comme mon téléphone',
    en: 'English',
    fr: 'Français',
  },
  appearance: 'Apparence',
  appearances: {
    system: 'Comme mon téléphone',
    light: 'Claire',
    dark: 'Sombre',
  },
  signOut: 'Se déconnecter',
  signOutTitle: 'Vous déconnecter ?',
  signOutMessage:
    'Votre carnet et vos menus restent sur ce téléphone. Reconnectez-vous avec {{email}} pour les retrouver.',
  support: {
    title: 'Assistance',
    introTitle: 'Comment vous aider ?',
    introMessage: 'Posez une question sur l’application, ou dites-nous ce qui ne fonctionne pas.',
    medicalNotice:
      'Nous ne pouvons pas répondre aux questions médicales. Posez-les à un professionnel de santé.',
    message: 'Votre message',
    messageRequired: 'Écrivez d’abord votre message',
    email: 'E-mail pour notre réponse',
    privacy: 'Seuls votre message et cette adresse sont envoyés. Aucune mesure n’est jointe.',
    send: 'Envoyer le message',
    failedTitle: 'Votre message n’a pas été envoyé',
    failedMessage: 'Votre texte est conservé. Réessayez, ou envoyez-le à {{address}}.',
    useMailApp: 'Envoyer plutôt par e-mail',
    mailSubject: 'Assistance Steadyfork',
    sentTitle: 'Message envoyé',
    sentMessage: 'Merci. Nous vous répondrons à l’adresse {{email}}.',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    storageTitle: 'Où sont vos données',
    storage: {
      phone: {
        title: 'Sur votre téléphone',
        text: 'Profil, carnet, lecteurs, menus, liste de courses, favoris et historique des scans. Ils ne sont jamais envoyés à notre serveur, mais la sauvegarde de votre téléphone peut les inclure.',
      },
      server: {
        title: 'Sur notre serveur',
        text: 'Votre adresse e-mail, vos connexions et vos messages à l’assistance. Un code-barres scanné y est envoyé pour rechercher le produit.',
      },
    },
    contentTitle: 'Recettes et articles',
    authorship:
      'Ils sont rédigés par un modèle de langage (IA). Aucun diététicien ni soignant ne les a relus, sauf si une recette nomme son relecteur.',
    limitsTitle: 'Limites nutritionnelles',
    limitsSubtitle: 'Le maximum par portion, pour toutes les recettes',
    mealGroups: {
      breakfast: 'Petit-déjeuner',
      main: 'Déjeuner et dîner',
      snack: 'Collation',
    },
    limits:
      '{{carbsG}} g de glucides, {{kcal}} kcal, {{freeSugarsG}} g de sucres libres, {{satFatG}} g de graisses saturées, {{sodiumMg}} mg de sodium',
    limitsNote:
      'Au-delà de 15 g de glucides, une portion apporte aussi au moins 1 g de fibres pour 10 g. Ces limites sont notre propre synthèse des recommandations, pas une norme officielle ni un objectif personnel.',
    creditsTitle: 'Crédits',
    credits: {
      nutrition: {
        title: 'USDA SR28',
        text: 'Nutriments des recettes, d’après le ministère américain de l’Agriculture. Domaine public.',
      },
      typeface: {
        title: 'Plus Jakarta Sans',
        text: 'Police de Tokotype. Licence SIL Open Font.',
      },
      icons: {
        title: 'Lucide',
        text: 'Icônes. Licence ISC.',
      },
    },
  },
}
