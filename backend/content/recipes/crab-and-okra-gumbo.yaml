title: Crab and okra gumbo
mealType: dinner
cuisine: American
prepMinutes: 65
servings: 4
ingredients:
  white crab meat: 250 g
  raw peeled prawns: 200 g
  okra: 400 g
  brown basmati rice: 150 g
  onion: 1
  green pepper: 2
  celery stick: 2
  tinned chopped tomatoes: 400 g
  wholemeal flour: 40 g
  fish stock: 300 ml
  garlic clove: 3
  Cajun seasoning: 2 tsp
  bay leaf: 2
  rapeseed oil: 3 tbsp
steps:
  - Stir the oil and flour in a heavy pan over a medium-low heat for 12 minutes until deep brown, without letting it burn.
  - Add the diced onion, peppers, celery and garlic and cook for 6 minutes. Stir in the seasoning, bay, tomatoes, stock and 500 ml water.
  - Add the sliced okra and simmer for 30 minutes until thick. Meanwhile, boil the rice for 25 minutes.
  - Add the prawns and crab and cook for 4 minutes until pink and piping hot. Remove the bay and ladle around the drained rice.
illustration: { layout: stew, blended: [] }
