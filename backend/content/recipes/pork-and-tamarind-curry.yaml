title: Pork and tamarind curry
mealType: dinner
cuisine: Burmese
prepMinutes: 70
servings: 2
ingredients:
  lean pork loin steaks: 300 g
  onion: 1.5
  fresh ginger: 35 g
  garlic clove: 6
  ground turmeric: 0.5 tsp
  paprika: 2 tsp
  garam masala: 2 tsp
  tamarind paste: 4 tsp
  fish sauce: 1.5 tsp
  rapeseed oil: 1 tbsp
  okra: 200 g
  brown basmati rice: 60 g
steps:
  - Cube the pork and rub with the turmeric and fish sauce. Blend the onions with half the garlic and half the ginger.
  - Fry the paste in the oil over a medium heat for 12 minutes until reddish brown. Stir in the paprika, garam masala and pork for 4 minutes.
  - Add the tamarind, remaining whole garlic and 300 ml water. Cover and simmer very gently for 30 minutes. Meanwhile, boil the rice for 25 minutes and drain.
  - Add the trimmed okra and remaining ginger, shredded. Cook uncovered for 10 minutes until the sauce is thick and the pork cooked through, and serve with the rice.
illustration: { layout: stew, blended: [onion] }
