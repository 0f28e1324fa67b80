title: Seed and nut loaf with cucumber
mealType: breakfast
cuisine: Danish
prepMinutes: 130
servings: 8
ingredients:
  sunflower seeds: 80 g
  pumpkin seeds: 80 g
  almonds: 70 g
  ground flaxseed: 60 g
  gluten-free oats: 80 g
  egg: 4
  salt: 0.75 tsp
  quark: 400 g
  cucumber: 1.5
  fresh dill: 10 g
steps:
  - Heat the oven to 170 °C (150 °C fan) and line a small loaf tin.
  - Beat the eggs with the salt and 120 ml water. Stir in all the seeds, the oats and the roughly chopped almonds and leave for 10 minutes.
  - Pack into the tin and bake for 55 minutes, until firm and brown. Cool for 1 hour before slicing thinly.
  - Spread with the quark and top with sliced cucumber and dill. The loaf keeps for four days in the fridge.
illustration: { layout: toast, blended: [quark] }
