title: Courgette kofta curry
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  courgette: 2
  gram flour: 110 g
  tinned chopped tomatoes: 400 g
  onion: 1
  garlic clove: 2
  fresh ginger: 15 g
  green chilli: 1
  garam masala: 2 tsp
  ground coriander: 2 tsp
  rapeseed oil: 4 tsp
  low-fat Greek yogurt: 80 g
  salt: 0.375 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Grate the courgettes and squeeze hard, saving the juice. Mix with the gram flour, chopped chilli and half each of the garam masala and salt.
  - Shape into walnut-sized balls, brush with half the oil and bake on a lined tray for 22 minutes, turning once, until firm and golden.
  - Meanwhile, fry the chopped onion, garlic and ginger in the remaining oil over a medium heat for 8 minutes. Add the coriander, tomatoes, courgette juice and remaining garam masala and salt. Simmer for 12 minutes.
  - Blend with the yogurt and pour around the koftas.
illustration: { layout: meatballs, blended: [courgette, gram flour] }
