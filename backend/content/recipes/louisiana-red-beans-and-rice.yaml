title: Louisiana red beans and rice
mealType: dinner
cuisine: American
prepMinutes: 50
servings: 4
ingredients:
  tinned kidney beans (drained): 640 g
  brown basmati rice: 140 g
  onion: 1
  green pepper: 2
  celery stick: 3
  garlic clove: 4
  smoked paprika: 1 tbsp
  dried thyme: 2 tsp
  bay leaf: 2
  spring onion: 3
  hot pepper sauce: 2 tsp
  rapeseed oil: 3 tbsp
steps:
  - Dice the onion, peppers and celery and fry in the oil over a medium heat for 10 minutes until beginning to brown. Add the chopped garlic, paprika and thyme.
  - Tip in the rinsed beans, bay and 550 ml water. Simmer for 30 minutes, mashing a third of the beans against the pan to make a thick gravy.
  - Meanwhile, boil the rice for 25 minutes and drain.
  - Remove the bay, season the beans with the pepper sauce, ladle beside the rice and top with the sliced spring onions.
illustration: { layout: stew, blended: [tinned kidney beans (drained)] }
