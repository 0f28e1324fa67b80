title: Hot and sour tofu soup
mealType: lunch
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 220 g
  shiitake mushrooms: 150 g
  Chinese leaf: 150 g
  carrot: 1
  frozen edamame beans: 80 g
  egg: 1
  fresh ginger: 15 g
  spring onion: 2
  reduced-salt soy sauce: 5 tsp
  rice vinegar: 3 tbsp
  cornflour: 2 tbsp
  toasted sesame oil: 1 tsp
  black pepper: 1 tsp
steps:
  - Slice the mushrooms and Chinese leaf and cut the carrot, ginger and tofu into thin strips.
  - Simmer them with the edamame and soy sauce in 850 ml boiling water for 6 minutes.
  - Mix the cornflour with a little cold water and stir in until the soup turns glossy. Pour in the beaten egg in a thin stream and leave for 30 seconds to set in ribbons.
  - Off the heat, add the vinegar, pepper, sesame oil and sliced spring onions.
illustration: { layout: soup, blended: [] }
