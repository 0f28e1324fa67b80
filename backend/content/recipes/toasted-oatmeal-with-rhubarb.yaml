title: Toasted oatmeal with rhubarb
mealType: breakfast
cuisine: Irish
prepMinutes: 25
servings: 2
ingredients:
  porridge oats: 75 g
  rhubarb: 200 g
  semi-skimmed milk: 300 ml
  orange: 0.5
  flaked almonds: 25 g
  honey: 1 tsp
  ground ginger: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Cut the rhubarb into fingers and toss in a dish with the honey, ginger and the grated zest and chopped flesh of the orange.
  - Cover and bake for 15 minutes, until tender but holding its shape.
  - Meanwhile, toast the oats in a dry saucepan over a medium heat for 3 minutes. Add the milk and 200 ml water and simmer for 6 minutes, stirring.
  - Top with the rhubarb, its juices and the almonds.
illustration: { layout: porridge, blended: [porridge oats, semi-skimmed milk] }
