title: Chicken jalfrezi
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  red pepper: 1
  green pepper: 1
  onion: 1
  tomato: 2
  green chilli: 2
  fresh ginger: 15 g
  tomato purée: 1 tbsp
  cumin seeds: 1 tsp
  curry powder: 1 tbsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Cut the chicken, peppers and onion into strips and the tomatoes into wedges. Slit the chillies and shred the ginger.
  - Heat the oil in a wok over a high heat. Add the cumin and chicken and stir-fry for 4 minutes until golden.
  - Add the onion, peppers, chillies and ginger and toss for 3 minutes so the edges catch.
  - Stir in the curry powder, purée, tomatoes, salt and 75 ml water. Bubble for 4 minutes until the sauce clings and the chicken is cooked through. Serve with the warmed chapatis.
illustration: { layout: stir_fry, blended: [] }
