title: Warm silken tofu with chilli oil
mealType: breakfast
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  silken tofu: 450 g
  frozen edamame beans: 120 g
  pak choi: 150 g
  spring onion: 2
  garlic clove: 1
  rapeseed oil: 1 tbsp
  chilli flakes: 1 tsp
  sesame seeds: 8 g
  tamari: 2 tsp
  rice vinegar: 2 tsp
steps:
  - Drain the tofu and steam on a plate for 8 minutes, adding the edamame and quartered pak choi for the last 5.
  - Put the chilli flakes, sesame seeds and finely chopped garlic in a heatproof bowl. Heat the oil until shimmering and pour it over, then stir in the tamari and vinegar.
  - Pour off any water and scoop the tofu into bowls with the vegetables.
  - Spoon over the chilli oil and add the sliced spring onions.
illustration: { layout: plate, blended: [] }
