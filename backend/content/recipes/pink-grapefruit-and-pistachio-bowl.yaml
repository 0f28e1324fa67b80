title: Pink grapefruit and pistachio bowl
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  grapefruit: 1
  skyr: 350 g
  pistachios: 40 g
  gluten-free oats: 20 g
  honey: 1 tsp
  ground cardamom: 0.25 tsp
  fresh mint: 2 g
steps:
  - Toast the oats and chopped pistachios in a dry pan over a medium heat for 3 minutes, until fragrant.
  - Cut the peel and pith from the grapefruit and slice out the segments. If you take any medicines, check their leaflets first, as some must not be combined with grapefruit; an orange works too.
  - Beat the honey and cardamom into the skyr and spoon into bowls.
  - Top with the fruit, toasted mixture and mint leaves.
illustration: { layout: yogurt_bowl, blended: [skyr] }
