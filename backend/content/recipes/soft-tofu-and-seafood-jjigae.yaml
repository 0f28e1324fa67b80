title: Soft tofu and seafood jjigae
mealType: lunch
cuisine: Korean
prepMinutes: 20
servings: 2
ingredients:
  silken tofu: 300 g
  raw peeled prawns: 100 g
  squid: 100 g
  kimchi: 70 g
  courgette: 1
  shiitake mushrooms: 120 g
  frozen edamame beans: 120 g
  onion: 0.5
  garlic clove: 3
  gochugaru: 1 tbsp
  toasted sesame oil: 2 tsp
  reduced-salt soy sauce: 2 tsp
  spring onion: 2
steps:
  - Chop the onion, garlic and kimchi and fry in the oil over a medium heat for 3 minutes. Stir in the gochugaru until the oil turns red.
  - Add the diced courgette, sliced mushrooms, edamame, soy sauce and 500 ml boiling water and simmer for 5 minutes.
  - Slide in large spoonfuls of tofu, the prawns and the squid, cut into rings. Bubble for 3–4 minutes, until the seafood is opaque.
  - Scatter with the sliced spring onions and serve very hot.
illustration: { layout: stew, blended: [gochugaru] }
