title: Simmered squash with tofu and edamame
mealType: dinner
cuisine: Japanese
prepMinutes: 35
servings: 2
ingredients:
  butternut squash: 450 g
  firm tofu: 240 g
  frozen edamame beans: 160 g
  dried porcini mushrooms: 5 g
  fresh ginger: 15 g
  tamari: 2.5 tsp
  mirin: 2 tbsp
  toasted sesame oil: 2 tsp
steps:
  - Soak the porcini in 300 ml boiling water for 10 minutes. Meanwhile, cut the unpeeled squash and the tofu into 3 cm chunks and shred the ginger.
  - Brown the tofu in the sesame oil over a medium heat for 5 minutes. Tuck the squash around it, skin-side down.
  - Add the porcini and their liquid, leaving any grit behind, with the tamari, mirin and ginger. Cover with a circle of baking paper and simmer for 12 minutes.
  - Add the edamame and cook for 4 minutes until the squash is tender and little broth remains.
illustration: { layout: stew, blended: [] }
