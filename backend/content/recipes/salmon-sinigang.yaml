title: Salmon sinigang
mealType: dinner
cuisine: Filipino
prepMinutes: 35
servings: 2
ingredients:
  salmon fillet: 240 g
  mooli: 200 g
  okra: 150 g
  spinach: 100 g
  tomato: 2
  onion: 0.5
  green chilli: 1
  fresh ginger: 15 g
  tamarind paste: 1.5 tbsp
  fish sauce: 1.5 tsp
  brown basmati rice: 55 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, quarter the tomatoes and slice the onion, ginger and peeled mooli.
  - Simmer them in 750 ml water for 12 minutes, pressing the tomatoes into the broth.
  - Add the tamarind, fish sauce, whole chilli and trimmed okra and cook for 4 minutes.
  - Cut the salmon into large chunks and poach gently for 5 minutes until it flakes. Push in the spinach, cover for 1 minute and serve the sour broth in deep bowls with the rice on the side.
illustration: { layout: soup, blended: [] }
