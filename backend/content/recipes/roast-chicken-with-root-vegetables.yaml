title: Roast chicken with root vegetables
mealType: dinner
cuisine: British
prepMinutes: 60
servings: 4
ingredients:
  skinless chicken drumsticks: 1000 g
  carrot: 4
  parsnip: 3
  swede: 400 g
  red onion: 2
  garlic clove: 6
  olive oil: 3 tbsp
  fresh thyme: 8 g
  lemon: 1
  paprika: 1 tsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Cut the carrots, parsnips and swede into thumb-sized chunks and the onions into wedges.
  - Toss them in a large roasting tin with the unpeeled garlic, half the oil and half the thyme leaves.
  - Slash the drumsticks and rub with the remaining oil and thyme, the lemon zest, paprika, salt and pepper. Nestle among the vegetables.
  - Roast for 45 minutes, turning once, until the roots are browned and the chicken juices run clear. Squeeze over the lemon and mash the soft garlic into the tin juices.
illustration: { layout: traybake, blended: [] }
