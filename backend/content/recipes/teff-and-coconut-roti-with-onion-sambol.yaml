title: Teff and coconut roti with onion sambol
mealType: breakfast
cuisine: Sri Lankan
prepMinutes: 35
servings: 2
ingredients:
  teff flour: 80 g
  gram flour: 35 g
  desiccated coconut: 18 g
  kale: 40 g
  red onion: 1
  tomato: 1
  chilli flakes: 1 tsp
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Mix both flours with the coconut, very finely shredded kale and half the salt. Work in about 100 ml hot water to make a soft dough and rest for 10 minutes.
  - Pound the chopped onion with the chilli flakes and remaining salt, then add the diced tomato and lime juice.
  - Pat the dough into rounds 5 mm thick on baking paper.
  - Cook in the oil over a medium heat for 3–4 minutes a side, until firm, and serve with the sambol.
illustration: { layout: flatbread, blended: [teff flour, gram flour, desiccated coconut] }
