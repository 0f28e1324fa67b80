title: Mushroom japchae
mealType: lunch
cuisine: Korean
prepMinutes: 25
servings: 2
ingredients:
  brown rice noodles: 90 g
  shiitake mushrooms: 150 g
  oyster mushrooms: 150 g
  spinach: 140 g
  red pepper: 1
  carrot: 1
  onion: 0.5
  garlic clove: 2
  reduced-salt soy sauce: 5 tsp
  maple syrup: 1 tsp
  toasted sesame oil: 2 tsp
  rapeseed oil: 2 tsp
  sesame seeds: 12 g
steps:
  - Boil the noodles for 4–5 minutes until springy, wilting the spinach with them at the end. Rinse, drain and snip into shorter lengths.
  - Mix the soy sauce, maple syrup, sesame oil and crushed garlic and toss half with the noodles.
  - Stir-fry the finely sliced pepper, carrot and onion in half the rapeseed oil over a high heat for 3 minutes and add to the noodles.
  - Brown the sliced mushrooms in the rest for 5 minutes, add the remaining sauce, then toss everything with the sesame seeds.
illustration: { layout: noodles, blended: [] }
