title: Mushroom miso ramen
mealType: lunch
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  wholewheat noodles: 100 g
  shiitake mushrooms: 200 g
  egg: 2
  pak choi: 150 g
  unsweetened soya milk: 200 ml
  miso paste: 4 tsp
  tahini: 15 g
  fresh ginger: 15 g
  garlic clove: 2
  spring onion: 2
  toasted sesame oil: 2 tsp
steps:
  - Boil the eggs for 7 minutes, adding the noodles for the last 4. Drain, divide the noodles between bowls and peel the eggs.
  - Meanwhile, fry the sliced mushrooms in the oil over a high heat for 4 minutes. Add the grated ginger and garlic, then 550 ml boiling water and the halved pak choi. Simmer for 3 minutes.
  - Whisk the miso and tahini into the soya milk, pour in and warm without boiling.
  - Ladle over the noodles and top with the halved eggs and sliced spring onions.
illustration: { layout: soup, blended: [miso paste] }
