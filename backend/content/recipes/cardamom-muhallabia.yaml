title: Cardamom muhallabia
mealType: snack
cuisine: Lebanese
prepMinutes: 135
servings: 4
ingredients:
  semi-skimmed milk: 480 ml
  cornflour: 8 tsp
  pistachios: 25 g
  raspberries: 80 g
  honey: 2 tsp
  cardamom pod: 4
steps:
  - Mix the cornflour to a paste with a little of the milk. Bruise the cardamom and heat it in the remaining milk until steaming, then fish out the pods.
  - Whisk in the paste and simmer over a low heat for 4 minutes, stirring constantly, until thick. Add the honey.
  - Pour into small bowls and chill for 2 hours, until set. Top with the chopped pistachios and the raspberries.
illustration: { layout: yogurt_bowl, blended: [semi-skimmed milk] }
