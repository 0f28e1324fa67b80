title: Tomato and cheese oat crepioca
mealType: breakfast
cuisine: Brazilian
prepMinutes: 15
servings: 2
ingredients:
  egg: 3
  gluten-free oats: 40 g
  cornflour: 1 tbsp
  reduced-fat mozzarella: 60 g
  tomato: 2
  chia seeds: 10 g
  olive oil: 1 tsp
  dried oregano: 1 tsp
steps:
  - Blend the eggs, oats and cornflour with 4 tbsp water until smooth, then stir in the chia seeds.
  - Brush a non-stick pan with some of the oil and set over a medium heat. Swirl in one person's share and cook for 2 minutes, then flip.
  - Cover one half with sliced mozzarella, tomato and oregano. Fold, put on a lid and cook for 2 minutes, until melted.
  - Repeat with the rest.
illustration: { layout: omelette, blended: [egg, gluten-free oats, cornflour] }
