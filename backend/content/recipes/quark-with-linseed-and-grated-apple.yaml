title: Quark with linseed and grated apple
mealType: breakfast
cuisine: German
prepMinutes: 10
servings: 2
ingredients:
  quark: 350 g
  apple: 2
  ground flaxseed: 35 g
  semi-skimmed milk: 60 ml
  lemon: 0.25
  ground cinnamon: 0.5 tsp
steps:
  - Whisk the quark with the milk for a minute, until smooth and glossy. Stir in most of the flaxseed and leave for 5 minutes to swell.
  - Core the apples. Coarsely grate three-quarters, cut the rest into matchsticks and toss both with the lemon juice.
  - Fold the grated apple into the quark and divide between bowls.
  - Top with the matchsticks, cinnamon and remaining flaxseed.
illustration: { layout: yogurt_bowl, blended: [quark, semi-skimmed milk] }
