title: Pesto pasta salad with green beans
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat penne: 110 g
  green beans: 200 g
  cherry tomatoes: 160 g
  reduced-fat mozzarella: 50 g
  fresh basil: 30 g
  pine nuts: 20 g
  garlic clove: 0.5
  lemon: 0.5
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Boil the penne for 10 minutes until just tender, adding the halved beans for the last 4. Save a little water, then drain and cool under the tap.
  - Meanwhile, toast the pine nuts in a dry pan over a medium heat for 2 minutes.
  - Blend them with the basil, garlic, lemon juice, oil, salt and enough pasta water to make a loose pesto.
  - Toss with the pasta, beans, halved tomatoes and torn mozzarella.
illustration: { layout: pasta, blended: [fresh basil, olive oil] }
