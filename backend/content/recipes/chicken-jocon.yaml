title: Chicken jocón
mealType: dinner
cuisine: Guatemalan
prepMinutes: 45
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  green pepper: 2
  spring onion: 6
  fresh coriander: 50 g
  jalapeño: 1
  garlic clove: 2
  pumpkin seeds: 20 g
  sesame seeds: 10 g
  lime: 1
  green beans: 150 g
  salt: 0.25 tsp
  brown basmati rice: 65 g
steps:
  - Simmer the chicken with the salt in 400 ml water for 18 minutes until cooked through. Shred, keeping the broth. Meanwhile, boil the rice for 25 minutes and drain.
  - Toast both seeds in a dry pan until golden and tip into a blender. Char the chopped peppers, spring onions, jalapeño and garlic in the same pan for 7 minutes.
  - Blend them with the seeds, coriander and broth until smooth.
  - Simmer the sauce with the chopped beans and chicken for 10 minutes. Sharpen with the lime juice and serve with the rice.
illustration: { layout: stew, blended: [fresh coriander, green pepper, pumpkin seeds] }
