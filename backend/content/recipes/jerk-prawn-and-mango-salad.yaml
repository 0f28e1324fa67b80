title: Jerk prawn and mango salad
mealType: lunch
cuisine: Jamaican
prepMinutes: 15
servings: 2
ingredients:
  raw peeled prawns: 260 g
  mango: 1
  tinned black-eyed beans (drained): 160 g
  red pepper: 1
  romaine lettuce: 150 g
  spring onion: 3
  jerk seasoning: 1 tbsp
  fresh thyme: 2 g
  lime: 1.5
  rapeseed oil: 4 tsp
steps:
  - Dry the prawns and coat with the jerk seasoning, thyme leaves and half the oil.
  - Peel and cube the mango, dice the pepper and slice the spring onions. Toss with the rinsed beans, remaining oil and most of the lime juice.
  - Sear the prawns over a high heat for 2 minutes a side until darkened and opaque throughout. Squeeze over the last of the lime.
  - Spoon the mango mixture over the shredded lettuce and top with the hot prawns.
illustration: { layout: salad, blended: [] }
