title: Ghormeh sabzi
mealType: dinner
cuisine: Persian
prepMinutes: 145
servings: 4
ingredients:
  lean lamb leg: 450 g
  tinned kidney beans (drained): 280 g
  brown basmati rice: 140 g
  fresh parsley: 120 g
  fresh coriander: 80 g
  spinach: 150 g
  spring onion: 8
  onion: 1
  lime: 3
  ground turmeric: 1 tsp
  ground fenugreek: 1 tsp
  rapeseed oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Brown the cubed lamb and chopped onion in a third of the oil over a medium-high heat. Add the turmeric, salt and 600 ml water and bring to a simmer.
  - Chop the herbs, spinach and spring onions very finely. Fry in the remaining oil over a medium heat for 15 minutes until dark, then add the fenugreek.
  - Stir into the lamb with a few strips of lime zest, cover and simmer for 75 minutes.
  - Add the beans and lime juice and cook for 25 minutes more. Meanwhile, boil the rice for 25 minutes, drain and serve with the stew.
illustration: { layout: stew, blended: [fresh parsley, fresh coriander, spinach] }
