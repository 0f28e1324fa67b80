title: Lemony seafood salad
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  squid: 180 g
  raw peeled prawns: 160 g
  tinned cannellini beans (drained): 160 g
  fennel bulb: 1
  celery stick: 2
  fresh parsley: 15 g
  lemon: 1
  garlic clove: 1
  olive oil: 2 tbsp
  chilli flakes: 0.25 tsp
steps:
  - Whisk the lemon juice and a little grated zest with the oil, crushed garlic and chilli.
  - Slice the squid into rings. Simmer the prawns for 2 minutes, add the squid and cook for 1 minute more until both are opaque.
  - Drain well and tip straight into the dressing. Leave for 8 minutes.
  - Shave the fennel and celery and toss with the seafood, rinsed beans and chopped parsley.
illustration: { layout: salad, blended: [] }
