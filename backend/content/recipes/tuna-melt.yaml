title: Tuna melt
mealType: lunch
cuisine: American
prepMinutes: 12
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned tuna in spring water (drained): 140 g
  reduced-fat Cheddar: 45 g
  celery stick: 1
  spring onion: 2
  tomato: 2
  low-fat Greek yogurt: 60 g
  avocado: 0.5
  rocket: 40 g
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Heat the grill to high and toast the bread on one side.
  - Finely chop the celery and spring onions and mix with the tuna, yogurt, pepper and half the lemon juice.
  - Spread over the untoasted sides, top with sliced tomato and grated cheese, and grill for 3–4 minutes until bubbling.
  - Toss the rocket and sliced avocado with the remaining juice and serve with the hot melts.
illustration: { layout: toast, blended: [reduced-fat Cheddar, low-fat Greek yogurt] }
