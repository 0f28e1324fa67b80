title: Ginger noodle jar with edamame
mealType: lunch
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  wholewheat noodles: 90 g
  frozen edamame beans: 200 g
  carrot: 1
  pak choi: 120 g
  spring onion: 2
  fresh ginger: 20 g
  miso paste: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 1 tbsp
  lime: 0.5
  chilli flakes: 0.25 tsp
steps:
  - Boil the noodles and edamame for 4 minutes, rinse until cold and toss with the oil.
  - Divide the miso, soy sauce, finely grated ginger and chilli between heatproof jars.
  - Layer in the noodles and edamame, grated carrot and finely shredded pak choi and spring onions. Seal and refrigerate if making ahead.
  - To eat, let the jar lose its chill, then cover the contents with boiling water. Stand for 3 minutes, stir from the bottom and squeeze in the lime.
illustration: { layout: noodles, blended: [] }
