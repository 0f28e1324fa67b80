title: Kadai tofu with peppers
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 280 g
  green pepper: 1
  red pepper: 1
  red onion: 1
  tinned chopped tomatoes: 200 g
  fresh ginger: 15 g
  ground coriander: 1 tbsp
  cumin seeds: 1 tsp
  fennel seeds: 0.5 tsp
  chilli flakes: 1 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Pat the tofu dry and cube it. Cut the peppers and onion into squares and shred the ginger. Coarsely crush the cumin and fennel with the chilli flakes and coriander.
  - Fry the tofu in half the oil in a wok over a high heat for 5 minutes until golden. Lift out.
  - Char the peppers and onion in the remaining oil for 3 minutes. Add the spices, then the tomatoes and salt, and cook for 4 minutes until thick.
  - Toss in the tofu and ginger and serve with the warmed chapatis.
illustration: { layout: stir_fry, blended: [] }
