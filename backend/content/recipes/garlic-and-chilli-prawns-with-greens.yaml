title: Garlic and chilli prawns with greens
mealType: dinner
cuisine: Mozambican
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 300 g
  spring greens: 280 g
  cherry tomatoes: 150 g
  garlic clove: 6
  red chilli: 2
  paprika: 2 tsp
  lemon: 1
  olive oil: 4 tsp
  salt: 0.125 tsp
  wholewheat couscous: 70 g
steps:
  - Pound the garlic, chillies and salt to a paste. Mix with the paprika, half the oil and half the lemon juice and coat the prawns.
  - Cover the couscous with 100 ml boiling water and leave for 5 minutes.
  - Shred the greens and fry in the remaining oil over a high heat with the halved tomatoes and a splash of water for 4 minutes. Tip onto plates.
  - Sear the prawns and their marinade for 2 minutes a side until pink throughout. Add the remaining lemon juice and serve over the greens with the fluffed couscous.
illustration: { layout: stir_fry, blended: [] }
