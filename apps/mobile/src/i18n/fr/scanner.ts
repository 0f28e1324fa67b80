export const scanner = {
  scanProduct: 'Scanner un produit',
  typeBarcode: 'Saisir le code-barres',
  notFoodBarcode: 'Ce n’est pas un code-barres alimentaire',
  per100: 'Pour 100 {{unit}}',
  per100Prepared: 'Pour 100 {{unit}}, une fois préparé',
  carbsPer100: '{{value, number}} g de glucides / 100 {{portionUnit}}',
  carbsPer100Prepared: '{{value, number}} g de glucides / 100 {{portionUnit}}, une fois préparé',
  carbsNotGiven: 'Glucides non indiqués',
  notGiven: 'Non indiqué',
  kcal: '{{value, number}} kcal',
  grade: 'Note {{grade}}',
  estimatedGrade: 'Note estimée {{grade}}',
  estimate: 'Estimation',
  qualities: {
    A: 'Très bonne qualité nutritionnelle',
    B: 'Bonne qualité nutritionnelle',
    C: 'Qualité nutritionnelle moyenne',
    D: 'Qualité nutritionnelle faible',
    E: 'Qualité nutritionnelle très faible',
    unknown: 'Pas de note',
  },
  gradeNotes: {
    estimate:
      'Calculée sur votre téléphone à partir de cinq valeurs. Elle est indicative et peut différer de la note de l’emballage.',
    missingValues:
      'Une note demande les sucres, les graisses saturées, le sel, les fibres et les protéines. Tous ne sont pas indiqués.',
    manualDrink:
      'Les boissons saisies ne sont pas notées, car notre estimation est conçue pour les aliments. Regardez plutôt les sucres.',
  },
  nutrients: {
    carbsG: 'Glucides',
    sugarsG: 'Sucres',
    fatG: 'Matières grasses',
    satFatG: 'Graisses saturées',
    saltG: 'Sel',
    fibreG: 'Fibres',
    proteinG: 'Protéines',
    kcal: 'Énergie',
  },
  levels: {
    low: 'Faible',
    medium: 'Moyen',
    high: 'Élevé',
  },
  advice: {
    sugary_drink: {
      title: 'Dans une boisson, le sucre s’additionne vite.',
      message: 'Prenez un petit verre, ou préférez l’eau ou une version sans sucres.',
    },
    mostly_sugar: {
      title: 'Plus de la moitié est du sucre.',
      message: 'À garder pour de temps en temps, en petite portion.',
    },
    high_sugars: {
      title: 'Riche en sucres.',
      message: 'Prenez une petite portion, ou comparez avec un produit moins sucré.',
    },
    high_carbs: {
      title: 'Riche en glucides.',
      message:
        'L’amidon compte aussi, et aucune note ne le reflète. Vérifiez votre portion ci-dessous.',
    },
    high_saturates_and_salt: {
      title: 'Riche en graisses saturées et en sel.',
      message: 'Une petite quantité suffit.',
    },
    high_saturates: {
      title: 'Riche en graisses saturées.',
      message: 'De petites quantités ménagent votre cœur.',
    },
    high_salt: {
      title: 'Riche en sel.',
      message: 'Utilisez-en peu, ou cherchez une version moins salée.',
    },
    incomplete: {
      title: 'Certaines valeurs manquent.',
      message:
        'Vérifiez les glucides, les sucres, les graisses saturées et le sel sur l’emballage.',
    },
    some_sugars: {
      title: 'Contient des sucres.',
      message: 'Ils comptent dans les glucides de votre repas.',
    },
    some_carbs: {
      title: 'Peu de sucres, mais des glucides.',
      message: 'Comptez votre portion dans le repas.',
    },
    low_carbs: {
      title: 'Pauvre en glucides et en sucres.',
      message: 'Ce produit n’est pas non plus riche en graisses saturées ou en sel.',
    },
  },
  portion: {
    title: 'Votre portion',
    carbs: 'de glucides dans cette portion',
    size: 'Taille de la portion',
    preparedSize: 'Taille de la portion, une fois préparée',
    presets: 'Portions courantes',
    highIn: 'Cette portion est riche en :',
  },
  camera: {
    askingTitle: 'Vérifiez un produit en magasin',
    askingMessage:
      'Steadyfork a besoin de l’appareil photo pour lire les codes-barres. Aucune photo n’est prise ni conservée.',
    deniedTitle: 'L’accès à l’appareil photo est désactivé',
    deniedMessage:
      'Il sert uniquement à lire les codes-barres. Autorisez-le dans les réglages, ou saisissez le numéro.',
    failedTitle: 'L’appareil photo n’a pas démarré',
    failedMessage: 'Une autre application l’utilise peut-être. Réessayez, ou saisissez le numéro.',
    hint: 'Placez le code-barres dans le cadre',
    notFoodHint: 'Cherchez celui à 8 ou 13 chiffres.',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
  },
  entry: {
    message: 'Saisissez les 8 ou 13 chiffres imprimés sous les barres.',
    label: 'Numéro du code-barres',
    lookUp: 'Rechercher',
    tryAsUs: 'Essayer comme code américain',
    twelveDigits:
      'Vous avez saisi 12 chiffres, comme sur les produits américains. Sinon, cherchez un chiffre à gauche des barres.',
  },
  result: {
    title: 'Produit',
    lookingUp: 'Recherche en cours…',
    enteredByYou: 'Saisi par vous',
    edit: 'Modifier les valeurs',
    addToList: 'Ajouter à la liste de courses',
    addedToList: 'Sur votre liste de courses',
    allergensTitle: 'Les allergènes ne sont pas vérifiés.',
    allergensMessage: 'Lisez toujours les ingrédients sur l’emballage.',
    saved: 'Enregistré',
    savedLabel: 'Enregistré. Retirer de mes scans',
    scanAnother: 'Scanner',
    notFoundTitle: 'Produit introuvable',
    notFoundMessage:
      'Nous ne connaissons pas encore le {{barcode}}. Vous pouvez saisir les valeurs de son étiquette.',
    enterManually: 'Saisir les valeurs',
    offlineTitle: 'Connexion nécessaire',
    failedTitle: 'La recherche n’a pas abouti',
    barcodeKept: 'Le code {{barcode}} est gardé dans Mes scans, pour réessayer plus tard.',
    earlierResult: 'Votre résultat précédent',
  },
  form: {
    title: 'Étiquette',
    message: 'Saisissez-le une fois : vous le retrouverez au prochain scan.',
    name: 'Nom du produit',
    isDrink: 'C’est une boisson',
    valuesHint: 'Laissez vide ce que l’étiquette n’indique pas.',
    errors: {
      name_required: 'Saisissez le nom du produit',
      value_required: 'Saisissez au moins une valeur de l’étiquette',
      not_a_number: 'Saisissez un nombre, comme 4,5',
      energy_too_high: '900 au plus. Prenez la valeur en kcal, pas en kJ',
      weight_too_high: 'Saisissez 100 g au plus',
      sugars_exceed_carbs: 'Les sucres ne peuvent pas dépasser les glucides',
      saturates_exceed_fat: 'Les graisses saturées ne peuvent pas dépasser les matières grasses',
      total_too_high: 'Glucides, matières grasses, protéines et sel dépassent 100 g au total',
    },
  },
  history: {
    title: 'Mes scans',
    emptyTitle: 'Aucun scan pour l’instant',
    emptyMessage: 'Les produits scannés sont gardés ici, pour les revoir et les comparer.',
    remove: 'Retirer {{name}}',
    removed: 'Retiré de Mes scans',
    sections: {
      pending: 'En attente de recherche',
      saved: 'Produits enregistrés',
      selecting: 'Choisissez deux produits',
    },
  },
  comparison: {
    title: 'Comparer',
    fewerCarbs: '{{name}} : {{value, number}} g de glucides en moins pour 100 {{portionUnit}}.',
    sameCarbs: 'Les deux contiennent autant de glucides.',
  },
}
