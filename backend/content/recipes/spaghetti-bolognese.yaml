title: Spaghetti bolognese
mealType: dinner
cuisine: Italian
prepMinutes: 60
servings: 4
ingredients:
  wholewheat spaghetti: 220 g
  lean beef mince: 400 g
  tinned chopped tomatoes: 800 g
  onion: 1
  carrot: 2
  celery stick: 2
  red wine: 100 ml
  tomato purée: 2 tbsp
  garlic clove: 2
  bay leaf: 1
  Parmesan: 25 g
  olive oil: 1 tbsp
  salt: 0.375 tsp
steps:
  - Chop the onion, carrots, celery and garlic very finely and soften in the oil over a medium heat for 8 minutes.
  - Raise the heat, add the mince and brown well. Stir in the purée, then the wine, and let it boil away.
  - Add the tomatoes, bay and salt. Simmer, half covered, for 35 minutes until thick, then remove the bay.
  - Boil the spaghetti for 10 minutes until just firm. Toss with the sauce and a splash of cooking water, and grate over the Parmesan.
illustration: { layout: noodles, blended: [tinned chopped tomatoes] }
