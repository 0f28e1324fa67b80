export const meter = {
  title: 'Mon lecteur',
  search: 'Rechercher mon lecteur',
  searchAgain: 'Relancer la recherche',
  showInstructions: 'Comment l’associer',
  pairAnother: 'Associer un autre lecteur',
  typeReading: 'Saisir une mesure',
  sync: 'Synchro',
  syncNamed: 'Synchroniser {{name}}',
  syncAgain: 'Reprendre la synchro',
  lastSync: 'Dernière synchro : {{time}}',
  neverSynced: 'Première synchro inachevée',
  instructions: {
    title: 'Connectez votre lecteur',
    message: 'Copiez les mesures de votre lecteur dans votre carnet, sans rien saisir.',
    switchOn: { title: 'Allumez votre lecteur', hint: 'Retirez d’abord la bandelette.' },
    pairingMode: {
      title: 'Activez le mode association',
      hint: 'Cherchez Sans fil ou Bluetooth dans ses réglages, ou maintenez son bouton jusqu’à ce qu’un voyant clignote. Sa notice l’explique.',
    },
    keepClose: {
      title: 'Gardez-le près du téléphone',
      hint: 'Lancez ensuite la recherche ci-dessous.',
    },
    compatibility:
      'Conçu pour les lecteurs qui suivent la norme Bluetooth de glycémie, comme Accu-Chek, Contour, CareSens et TRUE METRIX AIR.',
  },
  searching: {
    title: 'Recherche du lecteur…',
    message: 'Laissez-le en mode association, près de votre téléphone.',
  },
  found: {
    title: 'Choisissez votre lecteur',
    message: 'Son nom peut se terminer par une partie de son numéro de série.',
    action: 'Touchez pour connecter',
  },
  passkey: {
    title: 'Si votre téléphone demande un code',
    message:
      'Saisissez les six chiffres affichés sur l’écran ou l’étiquette du lecteur. La demande peut arriver dans une notification.',
  },
  connecting: {
    title: 'Connexion…',
    message: 'Allumez {{name}} et gardez-le près de votre téléphone.',
  },
  importing: {
    title: 'Copie de vos mesures…',
    message: 'Gardez {{name}} près de votre téléphone.',
    received: 'Mesures reçues : {{receivedCount, number}}',
    receivedOfTotal: '{{receivedCount, number}} sur {{expectedCount, number}}',
  },
  summary: {
    title: 'Votre carnet est à jour',
    titleWithSkipped: 'Synchro terminée',
    new_one: '{{count, number}} nouvelle mesure',
    new_other: '{{count, number}} nouvelles mesures',
    duplicates_one: '{{count, number}} doublon ignoré',
    duplicates_other: '{{count, number}} doublons ignorés',
    counts: {
      new: 'Nouvelles mesures',
      duplicate: 'Déjà dans votre carnet',
      controlSolution: 'Tests de contrôle',
      invalid: 'Illisibles ou hors limites',
      future: 'Datées dans le futur',
    },
    showAll: 'Afficher les {{total, number}}',
    seeDiary: 'Voir mon carnet',
  },
  interrupted: {
    title: 'La connexion a été perdue',
    cancelledTitle: 'Synchro arrêtée',
    message:
      'Ce qui a été copié est bien dans votre carnet. Allumez votre lecteur et reprenez la synchro pour la suite.',
  },
  outOfRange: {
    title: 'Résultats HI ou LO',
    message:
      'Trop hauts ou trop bas pour être mesurés, ils ne sont pas dans votre carnet. La notice de votre lecteur les explique.',
    high: 'HI · {{time}}',
    low: 'LO · {{time}}',
  },
  clock: {
    title: 'Vérifiez l’heure de votre lecteur',
    future: 'Ces mesures, datées dans le futur, ont été ignorées. Vous pouvez les saisir.',
    suspect:
      'Sa date ou son heure est peut-être fausse. Vous pouvez corriger l’heure d’une mesure dans votre carnet.',
  },
  failures: {
    bluetooth_off: {
      title: 'Le Bluetooth est désactivé',
      message: 'Activez le Bluetooth dans les réglages du téléphone, puis revenez ici.',
    },
    permission_denied: {
      title: 'Autorisez le Bluetooth',
      message:
        'Steadyfork a besoin de votre accord pour joindre le lecteur. Dans les réglages, autorisez Bluetooth ou Appareils à proximité (Position sur les anciens Android).',
    },
    location_off: {
      title: 'La localisation est désactivée',
      message:
        'Ce téléphone ne trouve les appareils Bluetooth que si la localisation est activée. Steadyfork ne lit jamais votre position.',
    },
    stale_pairing: {
      title: 'Associez de nouveau votre lecteur',
      message:
        'Il ne reconnaît plus ce téléphone. Oubliez-le dans les réglages Bluetooth, mettez-le en mode association, puis réessayez. Vos mesures sont conservées.',
    },
    bluetooth_unsupported: {
      title: 'Ce téléphone n’est pas compatible',
      message: 'Il n’a pas le type de Bluetooth qu’utilisent les lecteurs.',
    },
    unsupported_meter: {
      title: 'Ce lecteur n’est pas compatible',
      message: 'Steadyfork ne peut pas copier ses mesures de façon fiable.',
    },
    none_found: {
      title: 'Aucun lecteur trouvé',
      message:
        'Le mode association dure peu de temps. Relancez-le, et fermez toute autre application qui utilise votre lecteur.',
    },
    scan_failed: {
      title: 'La recherche n’a pas démarré',
      message: 'Patientez un instant, ou désactivez puis réactivez le Bluetooth, et réessayez.',
    },
    not_reachable: {
      title: 'Votre lecteur est injoignable',
      message:
        'Allumez-le et gardez-le près du téléphone. Sur un nouveau téléphone, associez-le de nouveau.',
    },
    pairing_failed: {
      title: 'L’association n’a pas abouti',
      message:
        'Relancez le mode association, et saisissez le code du lecteur quand votre téléphone le demande.',
    },
    no_answer: {
      title: 'Votre lecteur ne répond plus',
      message: 'Rien n’est perdu. Allumez-le, gardez-le près du téléphone et réessayez.',
    },
    save_failed: {
      title: 'Des mesures n’ont pas été enregistrées',
      message:
        'Elles sont toujours sur votre lecteur. Vérifiez l’espace libre du téléphone et réessayez.',
    },
  },
  settings: {
    title: 'Lecteurs associés',
    emptyTitle: 'Aucun lecteur associé',
    pair: 'Associer un lecteur',
    hint: 'Allumez votre lecteur avant la synchro. Steadyfork ne fait que le lire, sans rien y modifier ni effacer.',
    forget: 'Oublier',
    forgetNamed: 'Oublier {{name}}',
    forgetTitle: 'Oublier {{name}} ?',
    forgetMessage:
      'Ses mesures restent dans votre carnet. Pour le dissocier entièrement, retirez-le aussi des réglages Bluetooth du téléphone.',
    forgetConfirm: 'Oublier le lecteur',
  },
}
