title: Smashed avocado on rye
mealType: breakfast
cuisine: Australian
prepMinutes: 10
servings: 2
ingredients:
  avocado: 1
  slice of rye bread: 3
  frozen peas: 80 g
  cherry tomatoes: 100 g
  pumpkin seeds: 20 g
  lime: 0.5
  fresh mint: 4 g
  chilli flakes: 0.25 tsp
steps:
  - Boil the peas for 2 minutes, cool under the tap and crush with a fork.
  - Add the avocado flesh, lime juice and shredded mint and smash together, leaving it chunky.
  - Toast the bread until properly crisp, cut it in half and pile the avocado on top.
  - Finish with the quartered tomatoes, pumpkin seeds and chilli flakes.
illustration: { layout: toast, blended: [avocado] }
