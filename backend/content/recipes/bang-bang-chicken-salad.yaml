title: Bang bang chicken salad
mealType: lunch
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  cooked chicken breast: 200 g
  cucumber: 1
  carrot: 3
  mangetout: 120 g
  spring onion: 3
  peanut butter: 35 g
  sesame seeds: 8 g
  reduced-salt soy sauce: 1 tbsp
  rice vinegar: 4 tsp
  toasted sesame oil: 1 tsp
  chilli flakes: 0.5 tsp
steps:
  - Bash the chicken with a rolling pin to loosen the fibres, then pull it into shreds.
  - Deseed the cucumber and cut into matchsticks with the carrots, mangetout and spring onions. Heap on plates and put the chicken on top.
  - Whisk the peanut butter, soy sauce, vinegar, oil and chilli with about 3 tbsp hot water until it runs from the spoon.
  - Pour over the chicken and sprinkle with the sesame seeds.
illustration: { layout: salad, blended: [peanut butter] }
