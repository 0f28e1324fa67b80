title: Singapore noodles
mealType: lunch
cuisine: Singaporean
prepMinutes: 20
servings: 2
ingredients:
  brown rice noodles: 90 g
  raw peeled prawns: 180 g
  egg: 1
  red pepper: 1
  beansprouts: 140 g
  mangetout: 120 g
  onion: 0.5
  fresh ginger: 10 g
  curry powder: 1 tbsp
  reduced-salt soy sauce: 4 tsp
  Shaoxing wine: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Boil the noodles for 4 minutes until barely tender, then rinse and drain. Finely slice the pepper, mangetout, onion and ginger.
  - Stir-fry the prawns in half the oil over a high heat for 2 minutes until pink. Add the beaten egg, scramble and tip out.
  - Fry the sliced vegetables and ginger in the remaining oil for 2 minutes, then the curry powder and beansprouts for 1.
  - Return everything with the noodles, soy sauce and wine and toss for 2 minutes until piping hot and evenly yellow.
illustration: { layout: noodles, blended: [] }
