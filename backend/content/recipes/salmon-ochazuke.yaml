title: Salmon ochazuke
mealType: lunch
cuisine: Japanese
prepMinutes: 35
servings: 2
ingredients:
  salmon fillet: 200 g
  short-grain brown rice: 70 g
  frozen edamame beans: 140 g
  spinach: 100 g
  dashi: 350 ml
  reduced-salt soy sauce: 1 tsp
  fresh ginger: 10 g
  nori sheet: 1
  spring onion: 2
  sesame seeds: 6 g
steps:
  - Boil the rice for 30 minutes, adding the edamame for the last 4, and drain.
  - Meanwhile, brush the salmon with the soy sauce and grill on high for 8 minutes until browned and cooked through. Break into large flakes.
  - Simmer the dashi with the sliced ginger and 150 ml water for 3 minutes. Wilt the spinach in it and lift out.
  - Mound the rice in bowls with the spinach and salmon and strain the hot broth around. Top with the snipped nori, sliced spring onions and sesame seeds.
illustration: { layout: soup, blended: [] }
