title: Kuku sabzi
mealType: lunch
cuisine: Persian
prepMinutes: 35
servings: 2
ingredients:
  egg: 4
  fresh parsley: 60 g
  fresh coriander: 60 g
  fresh dill: 30 g
  spinach: 80 g
  spring onion: 5
  walnuts: 20 g
  ground turmeric: 0.5 tsp
  rapeseed oil: 2 tsp
  wholemeal pitta: 1
  radishes: 100 g
  low-fat natural yogurt: 100 g
  salt: 0.125 tsp
steps:
  - Dry the herbs and spinach well and chop very finely with the spring onions.
  - Beat the eggs with the turmeric and salt. Stir in the greens and chopped walnuts; there should be only just enough egg to bind.
  - Heat the oil in a small non-stick pan, press in the mixture, cover and cook over a medium-low heat for 10 minutes. Cut into wedges, turn and cook for 5 minutes until firm.
  - Serve with the warmed pitta, radishes and yogurt.
illustration: { layout: omelette, blended: [egg, fresh parsley, fresh coriander, fresh dill, spinach] }
