title: Miso broth with tofu and barley
mealType: breakfast
cuisine: Japanese
prepMinutes: 40
servings: 2
ingredients:
  firm tofu: 200 g
  pearl barley: 60 g
  shiitake mushrooms: 100 g
  carrot: 1
  spring onion: 2
  miso paste: 4 tsp
  dried wakame: 2 g
  fresh ginger: 5 g
steps:
  - Rinse the barley and simmer, covered, in 900 ml water with the shredded ginger for 25 minutes.
  - Add the sliced mushrooms and the carrot, cut into thin half-moons, and cook for 7 minutes, until everything is tender.
  - Slip in the cubed tofu and wakame and heat for 2 minutes.
  - Take off the heat. Loosen the miso with a ladleful of broth, stir it in and serve with sliced spring onions.
illustration: { layout: soup, blended: [miso paste] }
