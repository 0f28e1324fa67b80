title: Pasta alla Norma
mealType: dinner
cuisine: Italian
prepMinutes: 40
servings: 2
ingredients:
  wholewheat penne: 120 g
  aubergine: 1.5
  tinned chopped tomatoes: 400 g
  feta: 40 g
  garlic clove: 3
  fresh basil: 15 g
  chilli flakes: 0.25 tsp
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Cut the aubergine into 2 cm cubes, toss with the salt and most of the oil and roast for 25 minutes until deep gold.
  - Meanwhile, fry the sliced garlic and chilli in the remaining oil over a medium heat for a minute. Add the tomatoes and basil stalks and simmer for 15 minutes, then discard the stalks.
  - Boil the penne for 10 minutes, drain and toss with the sauce and aubergine.
  - Finish with the basil leaves and finely crumbled feta.
illustration: { layout: pasta, blended: [tinned chopped tomatoes] }
