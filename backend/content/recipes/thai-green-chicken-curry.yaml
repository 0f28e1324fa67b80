title: Thai green chicken curry
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 260 g
  aubergine: 1
  green beans: 150 g
  light coconut milk: 150 ml
  Thai green curry paste: 4 tsp
  makrut lime leaf: 3
  fish sauce: 1 tsp
  fresh basil: 15 g
  lime: 0.5
  rapeseed oil: 2 tsp
  brown rice noodles: 70 g
steps:
  - Cut the aubergine into small cubes, halve the beans and thinly slice the chicken.
  - Fry the aubergine in the oil over a high heat for 3 minutes, then stir in the curry paste for 1 minute.
  - Add the coconut milk, torn lime leaves and 200 ml boiling water. Bring to a simmer, add the chicken and beans and cook for 7 minutes until cooked through.
  - Meanwhile, boil the noodles for 4 minutes and drain. Season the curry with the fish sauce and lime juice, stir in the basil and ladle over the noodles.
illustration: { layout: stew, blended: [light coconut milk, Thai green curry paste] }
