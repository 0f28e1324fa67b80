title: Pea and watercress soup
mealType: lunch
cuisine: British
prepMinutes: 18
servings: 2
ingredients:
  frozen peas: 350 g
  watercress: 100 g
  tinned cannellini beans (drained): 120 g
  spring onion: 5
  gluten-free reduced-salt vegetable stock: 220 ml
  olive oil: 1 tbsp
  sunflower seeds: 25 g
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Toast the sunflower seeds in a dry saucepan over a medium heat for 2 minutes and tip out. Add the oil and soften the sliced spring onions for 2 minutes.
  - Add the peas, beans, stock and 400 ml boiling water and simmer for 4 minutes.
  - Stir in all but a few sprigs of the watercress and blend as soon as it wilts.
  - Season with the lemon juice and pepper and top with the seeds and reserved sprigs.
illustration:
  { layout: soup, blended: [frozen peas, watercress, tinned cannellini beans (drained)] }
