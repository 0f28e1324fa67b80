title: Plum and apple compote
mealType: snack
cuisine: British
prepMinutes: 25
servings: 4
ingredients:
  plum: 5
  apple: 2
  sunflower seeds: 25 g
  star anise: 1
  ground cinnamon: 0.5 tsp
  vanilla extract: 1 tsp
steps:
  - Core and dice the apples. Put them in a pan with the star anise, cinnamon and 100 ml water, cover and simmer for 8 minutes.
  - Stone and quarter the plums, add them and cook gently for 8 minutes, until slumped but not shapeless. Remove the star anise and stir in the vanilla.
  - Toast the sunflower seeds in a dry pan for 2 minutes and scatter over the compote, warm or cold.
illustration: { layout: yogurt_bowl, blended: [apple] }
