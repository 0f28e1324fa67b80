title: Whipped cottage cheese and pea toast
mealType: lunch
cuisine: Everyday
prepMinutes: 12
servings: 2
ingredients:
  slice of wholemeal bread: 4
  low-fat cottage cheese: 160 g
  frozen peas: 180 g
  radishes: 60 g
  hemp seeds: 15 g
  fresh mint: 5 g
  lemon: 0.5
  olive oil: 2 tsp
  chilli flakes: 0.25 tsp
steps:
  - Blend the cottage cheese with the grated lemon zest for 1 minute until completely smooth.
  - Boil the peas for 2 minutes, drain and crush lightly with the oil, lemon juice and chopped mint.
  - Toast the bread and swirl the whipped cheese over it.
  - Spoon on the warm peas and finish with thinly sliced radishes, the hemp seeds and chilli.
illustration: { layout: toast, blended: [low-fat cottage cheese] }
