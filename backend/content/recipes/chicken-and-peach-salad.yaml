title: Chicken and peach salad
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 260 g
  peach: 2
  green beans: 200 g
  rocket: 60 g
  almonds: 30 g
  fresh basil: 10 g
  ground coriander: 1 tsp
  white wine vinegar: 1 tbsp
  wholegrain mustard: 2 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Cut the chicken into thin fillets and rub with the coriander, salt and a little of the oil. Griddle over a medium-high heat for 4 minutes a side until cooked through.
  - Meanwhile, boil the trimmed beans for 4 minutes and refresh.
  - Stone and slice the peaches over a bowl, then add the vinegar, mustard and remaining oil to their juices.
  - Toss with the beans, rocket and basil. Top with the sliced chicken and chopped almonds.
illustration: { layout: salad, blended: [] }
