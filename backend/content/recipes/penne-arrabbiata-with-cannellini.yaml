title: Penne arrabbiata with cannellini
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat penne: 100 g
  tinned cannellini beans (drained): 180 g
  tinned chopped tomatoes: 400 g
  garlic clove: 3
  red chilli: 1
  chilli flakes: 0.5 tsp
  fresh parsley: 15 g
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Boil the penne for 10 minutes until just firm, saving a cup of the water.
  - Meanwhile, slice the garlic and fresh chilli thinly and warm in the oil with the flakes over a medium heat until the garlic turns pale gold.
  - Add the tomatoes and salt and bubble briskly for 8 minutes until the oil shows at the edges. Stir in the beans.
  - Toss the pasta in the sauce for a minute, loosening with the saved water, and finish with the chopped parsley.
illustration: { layout: pasta, blended: [tinned chopped tomatoes] }
