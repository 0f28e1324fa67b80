title: Cumin lamb with peppers
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  lean lamb leg: 280 g
  red pepper: 1
  green pepper: 1
  red onion: 1
  garlic clove: 3
  cumin seeds: 1 tbsp
  chilli flakes: 1.5 tsp
  reduced-salt soy sauce: 1 tbsp
  cornflour: 1 tsp
  fresh coriander: 20 g
  rapeseed oil: 1 tbsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, slice the lamb thinly and toss with the cornflour and half the soy sauce. Slice the peppers, onion and garlic and roughly crush the cumin.
  - Sear the lamb in half the oil in a smoking wok for 3 minutes until crusted. Lift out.
  - Stir-fry the peppers, onion and garlic in the remaining oil for 3 minutes.
  - Return the lamb with the cumin, chilli flakes and remaining soy sauce and toss for 1 minute. Fold in the torn coriander and serve with the bulgur.
illustration: { layout: stir_fry, blended: [] }
