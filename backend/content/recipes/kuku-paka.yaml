title: Kuku paka
mealType: dinner
cuisine: Kenyan
prepMinutes: 50
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  light coconut milk: 110 ml
  green beans: 200 g
  tomato: 2
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  green chilli: 2
  ground cumin: 1 tsp
  ground turmeric: 0.5 tsp
  lemon: 0.5
  rapeseed oil: 1 tsp
  salt: 0.125 tsp
  wholemeal chapati: 2
steps:
  - Pound the garlic, ginger, chillies and salt. Rub half into the chicken with the lemon juice and leave for 15 minutes.
  - Grill on high for 6 minutes a side until well charred.
  - Meanwhile, blend the onion and tomatoes and fry in the oil with the cumin, turmeric and remaining paste over a medium heat for 10 minutes.
  - Add the coconut milk, 150 ml water, halved beans and chicken. Simmer for 12 minutes until the chicken is cooked through and the sauce coats it. Serve with the warmed chapatis.
illustration: { layout: stew, blended: [light coconut milk, tomato] }
