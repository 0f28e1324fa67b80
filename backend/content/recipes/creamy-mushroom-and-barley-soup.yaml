title: Creamy mushroom and barley soup
mealType: lunch
cuisine: British
prepMinutes: 55
servings: 2
ingredients:
  chestnut mushrooms: 400 g
  pearl barley: 90 g
  dried porcini mushrooms: 10 g
  onion: 1
  celery stick: 1
  garlic clove: 2
  reduced-salt vegetable stock: 400 ml
  half-fat crème fraîche: 60 g
  olive oil: 1 tbsp
  fresh thyme: 3 g
  black pepper: 0.25 tsp
steps:
  - Soak the porcini in 600 ml boiling water. Slice the chestnut mushrooms and fry in the oil over a high heat for 6 minutes, until well browned.
  - Lower the heat, add the chopped onion, celery, garlic and thyme leaves and cook for 5 minutes.
  - Add the barley, stock, chopped porcini and their liquid, leaving any grit behind. Cover and simmer for 35 minutes, until the barley is tender.
  - Blend a third of the soup with the crème fraîche and stir it back in with the pepper.
illustration: { layout: soup, blended: [half-fat crème fraîche] }
