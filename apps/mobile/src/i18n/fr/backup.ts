export const backup = {
  title: 'Sauvegarde',
  lastBackup: 'Dernière sauvegarde',
  lastBackupOn: 'Dernière sauvegarde : {{date}}',
  noBackup: 'Aucune sauvegarde',
  create: {
    message:
      'Un seul fichier contient votre carnet, votre profil, vos menus et vos listes. Gardez-le hors de ce téléphone, par exemple dans votre cloud.',
    action: 'Sauvegarder',
    failed:
      'La sauvegarde a échoué. Vérifiez l’espace libre de votre téléphone et réessayez, ou contactez l’assistance.',
    tooLarge:
      'Vos données dépassent {{megabytes}} Mo, la taille maximale d’une sauvegarde. Exportez votre carnet pour en garder une copie et contactez l’assistance.',
  },
  privacy: {
    title: 'Gardez ce fichier pour vous',
    message:
      'Il n’a pas de mot de passe : toute personne qui l’a peut le lire. Il n’est jamais envoyé à notre serveur.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    message: 'Récupérez vos données à partir d’un fichier. Vous verrez d’abord ce qu’il contient.',
    chooseFile: 'Choisir un fichier',
    sheetTitle: 'Dans cette sauvegarde',
    createdOn: 'Créée le {{date}}',
    mergeRule: 'Seul ce qui manque est ajouté. Ce qui est déjà sur ce téléphone ne change pas.',
    confirm: 'Restaurer',
    added_one: 'Sauvegarde restaurée : {{count, number}} élément ajouté',
    added_other: 'Sauvegarde restaurée : {{count, number}} éléments ajoutés',
    nothingAdded: 'Cette sauvegarde ne contenait rien de nouveau',
  },
  contents: {
    profile: 'Profil',
    included: 'Inclus',
    glucose: 'Glycémies',
    hba1c: 'Résultats d’HbA1c',
    planEntries: 'Repas prévus',
    favourites: 'Recettes favorites',
    shoppingItems: 'Articles de courses',
    scans: 'Produits scannés',
    meters: 'Lecteurs',
  },
  fileErrors: {
    unreadable: {
      title: 'Impossible de lire ce fichier',
      message: 'Vérifiez que c’est une sauvegarde Steadyfork et que son téléchargement est fini.',
    },
    not_backup: {
      title: 'Ce n’est pas une sauvegarde Steadyfork',
      message: 'Cherchez un fichier dont le nom commence par « steadyfork-backup ».',
    },
    damaged: {
      title: 'Cette sauvegarde est endommagée',
      message: 'Rien n’a été modifié. Téléchargez-la de nouveau ou choisissez-en une autre.',
    },
    too_new: {
      title: 'Cette sauvegarde est trop récente',
      message: 'Mettez Steadyfork à jour, puis choisissez de nouveau le fichier.',
    },
    too_large: {
      title: 'Ce fichier est trop volumineux',
      message:
        'Une sauvegarde Steadyfork ne dépasse jamais {{megabytes}} Mo. Choisissez un autre fichier.',
    },
  },
  offer: {
    title: 'Avez-vous une sauvegarde ?',
    message:
      'Votre carnet n’est jamais envoyé à notre serveur. Si vous avez un fichier de sauvegarde, vous pouvez tout récupérer maintenant.',
    setUpAsNew: 'Repartir de zéro',
  },
  backupFirst: {
    message: 'Seule une sauvegarde permet de récupérer vos données.',
    checkFile: 'Avant de supprimer, vérifiez que le fichier est bien arrivé à destination.',
    action: 'Sauvegarder d’abord',
  },
  acknowledgement: 'Je comprends que c’est définitif',
  deleteLocal: {
    row: 'Supprimer les données locales',
    title: 'Supprimer les données locales ?',
    message:
      'Votre carnet, votre profil, vos menus, vos listes, vos scans et vos lecteurs seront effacés de ce téléphone. Vous gardez votre compte.',
    confirm: 'Supprimer mes données',
    done: 'Vos données ont été supprimées de ce téléphone',
    failed: 'Vos données n’ont pas pu être supprimées. Veuillez réessayer.',
  },
  deleteAccount: {
    row: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre adresse e-mail et vos messages à l’assistance seront effacés de notre serveur, et votre carnet et toutes vos autres données de ce téléphone.',
    confirm: 'Supprimer mon compte',
    requestFailure: '{{reason}} Rien n’a été supprimé de ce téléphone.',
    localFailure:
      'Votre compte est supprimé, mais vos données n’ont pas pu être effacées de ce téléphone. Veuillez réessayer.',
    doneTitle: 'Votre compte est supprimé',
    doneMessage:
      'Vos données ont aussi été effacées de ce téléphone. Vos sauvegardes restent à vous, et un nouveau compte peut les restaurer.',
  },
}
