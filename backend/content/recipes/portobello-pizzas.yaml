title: Portobello pizzas
mealType: snack
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  portobello mushroom: 4
  passata: 80 g
  reduced-fat mozzarella: 50 g
  cherry tomatoes: 60 g
  garlic clove: 1
  olive oil: 1 tsp
  dried oregano: 0.5 tsp
  fresh basil: 4 g
steps:
  - Heat the grill to high. Remove the mushroom stalks, brush the caps with the oil and grill for 4 minutes a side. Tip out any liquid.
  - Mix the passata with the crushed garlic and oregano and spread inside the caps.
  - Top with the sliced tomatoes and torn mozzarella and grill for 4 minutes, until bubbling. Scatter with the basil.
illustration: { layout: stuffed, blended: [passata] }
